import { PBXCopyFilesBuildPhase, type PBXNativeTarget } from '@bacons/xcode';

import { getAppTarget, getWidgetTarget, listConfigurations, openXcodeProject } from '../iosProject';

/** Xcode and App Store Connect reject an extension whose identifier or versions do not follow those of its app. */
const checkBuildSettings = (appTarget: PBXNativeTarget, widgetTarget: PBXNativeTarget): string[] => {
  const appSettings = appTarget.getDefaultConfiguration().props.buildSettings;
  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: `${appSettings.PRODUCT_BUNDLE_IDENTIFIER}.widgets`,
    MARKETING_VERSION: appSettings.MARKETING_VERSION,
    CURRENT_PROJECT_VERSION: appSettings.CURRENT_PROJECT_VERSION,
  };

  return listConfigurations(widgetTarget).flatMap(({ props }) =>
    Object.entries(expectedSettings).flatMap(([settingName, expected]) => {
      const actual = Reflect.get(props.buildSettings, settingName);
      return actual === expected ? [] : [`${props.name} ${settingName} is ${actual}, expected ${expected}.`];
    }),
  );
};

/** The app builds and embeds the widget extension, and their identifiers and versions agree. */
export const checkWidgetExtension = (): string[] => {
  const project = openXcodeProject();
  const appTarget = getAppTarget(project);
  const widgetTarget = getWidgetTarget(project);
  const errors = checkBuildSettings(appTarget, widgetTarget);

  if (!appTarget.props.dependencies.some(({ props }) => props.target?.uuid === widgetTarget.uuid)) {
    errors.push('The app target does not depend on the widget extension.');
  }
  const isEmbedded = appTarget.props.buildPhases
    .filter(PBXCopyFilesBuildPhase.is)
    .flatMap((buildPhase) => buildPhase.getFileReferences())
    .some((reference) => reference === widgetTarget.props.productReference);
  if (!isEmbedded) errors.push('The app target does not embed the widget extension.');
  return errors;
};
