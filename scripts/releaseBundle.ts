import path from 'node:path';

import { runReactNative } from './reactNativeCli';

export const PLATFORMS = ['ios', 'android'];

/** Writes the JavaScript of a release build, its source map and its assets to `outputDirectory`. */
export const buildReleaseBundle = (
  platform: string,
  outputDirectory: string,
): { bundlePath: string; sourceMapPath: string } => {
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = path.join(outputDirectory, 'index.map');
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundlePath, sourceMapPath };
};
