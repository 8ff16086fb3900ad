import { existsSync } from 'node:fs';

import { PBXFileReference, type XcodeProject } from '@bacons/xcode';

import { listFiles } from '../files';
import { getFilePath, listBuildPhaseFiles, listTargets, openXcodeProject } from '../iosProject';

/** Omits SDK frameworks, build products and the files that `pod install` writes. */
const listReferencedFiles = (project: XcodeProject): string[] =>
  [...project.values()]
    .filter(PBXFileReference.is)
    .filter(({ props }) => props.sourceTree === '<group>' || props.sourceTree === 'SOURCE_ROOT')
    .map(getFilePath)
    .filter((filePath) => !filePath.startsWith('ios/Pods/'));

/** Every file that the project references exists, and a target compiles every Swift file. */
export const checkXcodeProject = (): string[] => {
  const project = openXcodeProject();
  const compiledFiles = listTargets(project).flatMap((target) => listBuildPhaseFiles(target.getSourcesBuildPhase()));

  const missingFiles = listReferencedFiles(project).filter((filePath) => !existsSync(filePath));
  const uncompiledFiles = listFiles('ios', '.swift').filter((filePath) => !compiledFiles.includes(filePath));

  return [
    ...missingFiles.map((filePath) => `The Xcode project references ${filePath}, which does not exist.`),
    ...uncompiledFiles.map((filePath) => `${filePath} is in no target's Sources build phase.`),
  ];
};
