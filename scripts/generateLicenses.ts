import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readJson, readText, withTemporaryDirectory } from './files';
import { createLicenseData, type Library, LICENSE_DATA_PATH, listDirectDependencies } from './licenses/licenseData';
import { readPackageLicense } from './licenses/packageLicense';
import { buildReleaseBundle, PLATFORMS } from './releaseBundle';

const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

const ASSET_LIBRARIES: Library[] = [
  { name: 'Material Symbols', license: 'Apache-2.0', text: readText('src/app/assets/icons/LICENSE.txt') },
  { name: 'Pretendard', license: 'OFL-1.1', text: readText('src/app/assets/fonts/LICENSE.txt') },
];

/** The dependency tree also contains build tools, so the source map of the release bundle decides what ships. */
const listBundledDirectories = (platform: string): string[] =>
  withTemporaryDirectory((outputDirectory) => {
    const { sourceMapPath } = buildReleaseBundle(platform, outputDirectory);
    const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
    return sources.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
  });

// A direct dependency can ship native code without a module in the bundle.
const directories = new Set([
  ...PLATFORMS.flatMap(listBundledDirectories),
  ...listDirectDependencies().map((name) => path.resolve('node_modules', name)),
]);
const packages = [...directories].map(readPackageLicense);
const packagesByName = new Map(packages.map((library) => [library.name, library]));
const libraries = [
  ...ASSET_LIBRARIES,
  ...[...packagesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en')),
];

writeFileSync(LICENSE_DATA_PATH, JSON.stringify(createLicenseData(libraries)));
console.log(`Wrote ${libraries.length} licenses to ${LICENSE_DATA_PATH}.`);
