import path from 'node:path';

import { ANDROID_MANIFEST, ANDROID_RESOURCE_DIRECTORY, ANDROID_SOURCE_DIRECTORY } from '../androidProject';
import { listFiles, readText } from '../files';
import { listXmlElements } from '../xml';

// These match `@color/accent` and `R.color.accent`, but not `@android:color/white` or `android.R.color.white`.
const XML_REFERENCE_PATTERN = /@(\w+)\/(\w+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.(\w+)\.(\w+)/g;
const ID_DEFINITION_PATTERN = /@\+(id)\/(\w+)/g;

/** Returns `type/name` for each match of `pattern`. */
const findResources = (filePath: string, pattern: RegExp): string[] =>
  [...readText(filePath).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);

const listDefinedResources = (filePath: string): string[] => {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  const fileResource = `${type}/${path.parse(filePath).name}`;
  if (!filePath.endsWith('.xml')) return [fileResource];

  const elements = listXmlElements(filePath, '*');
  return type === 'values'
    ? elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`)
    : [fileResource, ...findResources(filePath, ID_DEFINITION_PATTERN)];
};

/** Every resource file is well-formed, and every resource that the manifest, a resource or Kotlin names is defined. */
export const checkAndroidResources = (): string[] => {
  const definedResources = new Set(listFiles(ANDROID_RESOURCE_DIRECTORY).flatMap(listDefinedResources));
  const checkReferences = (filePath: string, pattern: RegExp): string[] =>
    findResources(filePath, pattern)
      .filter((resource) => !definedResources.has(resource))
      .map((resource) => `${filePath} references ${resource}, which is not defined.`);

  const xmlFiles = [ANDROID_MANIFEST, ...listFiles(ANDROID_RESOURCE_DIRECTORY, '.xml')];
  const kotlinFiles = listFiles(ANDROID_SOURCE_DIRECTORY, '.kt');
  return [
    ...xmlFiles.flatMap((filePath) => checkReferences(filePath, XML_REFERENCE_PATTERN)),
    ...kotlinFiles.flatMap((filePath) => checkReferences(filePath, KOTLIN_REFERENCE_PATTERN)),
  ];
};
