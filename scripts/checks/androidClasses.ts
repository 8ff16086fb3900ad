import { existsSync } from 'node:fs';

import { ANDROID_MANIFEST, ANDROID_SOURCE_DIRECTORY } from '../androidProject';
import { listXmlElements } from '../xml';

const getSourcePath = (className: string): string => `${ANDROID_SOURCE_DIRECTORY}${className.replaceAll('.', '/')}.kt`;

/** Every class of the app that the manifest names, such as `.MainActivity`, has a Kotlin file. */
export const checkAndroidClasses = (): string[] =>
  listXmlElements(ANDROID_MANIFEST, '*')
    .flatMap((element) => element.getAttribute('android:name') ?? [])
    .filter((className) => className.startsWith('.') && !existsSync(getSourcePath(className)))
    .map((className) => `The manifest names ${className}, but ${getSourcePath(className)} does not exist.`);
