import path from 'node:path';

import {
  type AnyBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  type XCBuildConfiguration,
  XcodeProject,
} from '@bacons/xcode';

export const NATIVE_SOURCE_PATTERN = /\.(m|mm|swift)$/;

export const openXcodeProject = (): XcodeProject => XcodeProject.open('ios/Sketchweek.xcodeproj/project.pbxproj');

export const listTargets = (project: XcodeProject): PBXNativeTarget[] =>
  project.rootObject.props.targets.filter(PBXNativeTarget.is);

const getTarget = (project: XcodeProject, productType: string): PBXNativeTarget => {
  const target = listTargets(project).find(({ props }) => props.productType === productType);
  if (!target) throw new Error(`The Xcode project has no target whose productType is ${productType}.`);
  return target;
};

export const getAppTarget = (project: XcodeProject): PBXNativeTarget =>
  getTarget(project, 'com.apple.product-type.application');

export const getWidgetTarget = (project: XcodeProject): PBXNativeTarget =>
  getTarget(project, 'com.apple.product-type.app-extension');

export const listConfigurations = (target: PBXNativeTarget): XCBuildConfiguration[] =>
  target.props.buildConfigurationList.props.buildConfigurations;

/** Returns the path of `reference` relative to the repository root. */
export const getFilePath = (reference: PBXFileReference): string => path.relative('.', reference.getRealPath());

export const listBuildPhaseFiles = (buildPhase: AnyBuildPhase): string[] =>
  buildPhase.getFileReferences().filter(PBXFileReference.is).map(getFilePath);
