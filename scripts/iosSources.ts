import path from 'node:path';

import { listFiles, readText } from './files';
import { NATIVE_SOURCE_PATTERN } from './iosProject';
import { listLinkedLibraries } from './reactNativeCli';

/** The native sources of the app and of the libraries that autolinking adds to it, without React Native's own. */
export const readIosSourceFiles = (): { filePath: string; text: string }[] =>
  ['ios', ...listLinkedLibraries().flatMap(({ root, platforms }) => (platforms.ios ? [path.relative('.', root)] : []))]
    .flatMap((directory) => listFiles(directory))
    .filter((filePath) => NATIVE_SOURCE_PATTERN.test(filePath))
    .map((filePath) => ({ filePath, text: readText(filePath) }));
