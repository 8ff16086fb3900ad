import { existsSync } from 'node:fs';

import { PBXFileReference, type XcodeProject } from '@bacons/xcode';

import { listFiles } from '../files';
import {
  getFilePath,
  listBuildPhaseFiles,
  listConfigurations,
  listTargets,
  NATIVE_SOURCE_PATTERN,
  openXcodeProject,
} from '../iosProject';

const PACKAGE_DIRECTORY = 'ios/SketchweekKit';

/** Swift Package Manager compiles these paths without a reference from the Xcode project. */
const PACKAGE_PATHS = ['Package.swift', 'Sources/SketchweekKit/', 'Tests/SketchweekKitTests/'].map(
  (relativePath) => `${PACKAGE_DIRECTORY}/${relativePath}`,
);

/** Omits SDK frameworks, build products and the files that `pod install` writes. */
const listReferencedFiles = (project: XcodeProject): string[] =>
  [...project.values()]
    .filter(PBXFileReference.is)
    .filter(({ props }) => props.sourceTree === '<group>' || props.sourceTree === 'SOURCE_ROOT')
    .map(getFilePath)
    .filter((filePath) => !filePath.startsWith('ios/Pods/'));

const listBuildSettingFiles = (project: XcodeProject): string[] =>
  listTargets(project)
    .flatMap(listConfigurations)
    .flatMap(({ props }) => [props.buildSettings.INFOPLIST_FILE, props.buildSettings.CODE_SIGN_ENTITLEMENTS])
    .flatMap((filePath) => (filePath ? [`ios/${filePath}`] : []));

const listSourceFiles = (): string[] =>
  listFiles('ios')
    .filter((filePath) => NATIVE_SOURCE_PATTERN.test(filePath))
    .filter((filePath) => !PACKAGE_PATHS.some((packagePath) => filePath.startsWith(packagePath)));

/** Every file that the project references exists, and a target compiles every Swift and Objective-C file. */
export const checkXcodeProject = (): string[] => {
  const project = openXcodeProject();
  const compiledFiles = listTargets(project).flatMap((target) => listBuildPhaseFiles(target.getSourcesBuildPhase()));
  const referencedFiles = new Set([...listReferencedFiles(project), ...listBuildSettingFiles(project)]);

  const missingFiles = [...referencedFiles].filter((filePath) => !existsSync(filePath));
  const uncompiledFiles = listSourceFiles().filter((filePath) => !compiledFiles.includes(filePath));

  return [
    ...missingFiles.map((filePath) => `The Xcode project references ${filePath}, which does not exist.`),
    ...uncompiledFiles.map((filePath) => `${filePath} is in no target's Sources build phase.`),
  ];
};
