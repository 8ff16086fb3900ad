import path from 'node:path';

import { ANDROID_MANIFEST, ANDROID_RESOURCE_DIRECTORY, ANDROID_SOURCE_DIRECTORY, APP_ID } from '../androidProject';
import { listFiles, readText } from '../files';
import { listAndroidLibraryDirectories } from '../reactNativeCli';
import { listXmlElements } from '../xml';

const COMPONENT_TAG_NAMES = ['application', 'activity', 'provider', 'receiver', 'service'];
const SHORTCUTS_FILE = `${ANDROID_RESOURCE_DIRECTORY}/xml/shortcuts.xml`;

const listAttributeValues = (filePath: string, tagName: string, attributeName: string): string[] =>
  listXmlElements(filePath, tagName).flatMap((element) => element.getAttribute(attributeName) ?? []);

/** Returns fully qualified names. */
const listDeclaredClasses = (sourcePath: string): string[] => {
  const source = readText(sourcePath);
  const packageName = /^package ([\w.]+)/m.exec(source)?.[1];
  return [...source.matchAll(/^(?:\w+ )*class (\w+)/gm)].map(([, className]) => `${packageName}.${className}`);
};

/** The app or a linked library declares every class that the manifest or a launcher shortcut names. */
export const checkAndroidClasses = (): string[] => {
  const declaredClasses = [ANDROID_SOURCE_DIRECTORY, ...listAndroidLibraryDirectories()]
    .flatMap((directory) => listFiles(directory))
    .filter((filePath) => ['.java', '.kt'].includes(path.extname(filePath)))
    .flatMap(listDeclaredClasses);

  return [
    ...COMPONENT_TAG_NAMES.flatMap((tagName) => listAttributeValues(ANDROID_MANIFEST, tagName, 'android:name')),
    ...listAttributeValues(SHORTCUTS_FILE, 'intent', 'android:targetClass'),
  ]
    .map((className) => (className.startsWith('.') ? `${APP_ID}${className}` : className))
    .filter((className) => !declaredClasses.includes(className))
    .map((className) => `The manifest or a shortcut names ${className}, which no source file declares.`);
};
