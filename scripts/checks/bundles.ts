import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { withTemporaryDirectory } from '../files';
import { buildReleaseBundle, PLATFORMS } from '../releaseBundle';

const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
/** Those of a release build: Gradle passes them by default, and Xcode because `ios/.xcode.env` sets `SOURCEMAP_FILE`. */
const HERMESC_OPTIONS = ['-emit-binary', '-O', '-w', '-output-source-map'];

const formatMegabytes = (byteCount: number): string => `${(byteCount / 1_000_000).toFixed(2)} MB`;

/** Returns the bytecode's size in bytes. */
const measureBytecode = (platform: string, outputDirectory: string): number => {
  const { bundlePath } = buildReleaseBundle(platform, outputDirectory);
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  execFileSync(HERMESC_PATH, [...HERMESC_OPTIONS, '-out', bytecodePath, bundlePath], { stdio: 'pipe' });
  return statSync(bytecodePath).size;
};

/** Both release bundles compile to Hermes bytecode of at most `MAX_BYTECODE_BYTES`. */
export const checkBundles = (): string[] =>
  PLATFORMS.flatMap((platform) => {
    const byteCount = withTemporaryDirectory((outputDirectory) => measureBytecode(platform, outputDirectory));
    console.log(`INFO ${platform} bytecode: ${formatMegabytes(byteCount)}`);
    return byteCount > MAX_BYTECODE_BYTES
      ? [`The ${platform} bytecode exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}.`]
      : [];
  });
