import path from 'node:path';

import { type AnyBuildPhase, PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';

export const openXcodeProject = (): XcodeProject => XcodeProject.open('ios/Sketchweek.xcodeproj/project.pbxproj');

export const listTargets = (project: XcodeProject): PBXNativeTarget[] =>
  project.rootObject.props.targets.filter(PBXNativeTarget.is);

export const getAppTarget = (project: XcodeProject): PBXNativeTarget => {
  const target = listTargets(project).find(({ props }) => props.productType === 'com.apple.product-type.application');
  if (!target) throw new Error('The Xcode project has no application target.');
  return target;
};

/** Returns the path of `reference` relative to the repository root. */
export const getFilePath = (reference: PBXFileReference): string => path.relative('.', reference.getRealPath());

export const listBuildPhaseFiles = (buildPhase: AnyBuildPhase): string[] =>
  buildPhase.getFileReferences().filter(PBXFileReference.is).map(getFilePath);
