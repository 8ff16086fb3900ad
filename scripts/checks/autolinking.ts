import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { readJson } from '../files';
import { listLinkedLibraries } from '../reactNativeCli';

type Lockfile = { packages: Record<string, { dev?: boolean }> };

const hasPodspec = (directory: string): boolean => readdirSync(directory).some((name) => name.endsWith('.podspec'));

const hasGradleProject = (directory: string): boolean =>
  ['build.gradle', 'build.gradle.kts'].some((name) => existsSync(path.join(directory, 'android', name)));

/** Includes transitive dependencies, which autolinking ignores until package.json lists them. */
const listProductionPackageDirectories = (): string[] =>
  Object.entries(readJson<Lockfile>('package-lock.json').packages)
    .filter(([directory, { dev }]) => !dev && directory.startsWith('node_modules/') && existsSync(directory))
    .map(([directory]) => directory)
    .filter((directory) => directory !== 'node_modules/react-native');

/** Every installed package with native code is linked on each platform that it supports. */
export const checkAutolinking = (): string[] => {
  const linkedLibraries = listLinkedLibraries();
  const errors: string[] = [];

  for (const directory of listProductionPackageDirectories()) {
    const platforms = linkedLibraries.find(({ root }) => root === path.resolve(directory))?.platforms;
    if (hasPodspec(directory) && !platforms?.ios) errors.push(`${directory} is not linked on iOS.`);
    if (hasGradleProject(directory) && !platforms?.android) errors.push(`${directory} is not linked on Android.`);
  }
  return errors;
};
