import { ANDROID_BUILD_FILE, ANDROID_RESOURCE_DIRECTORY, ANDROID_SOURCE_DIRECTORY, APP_ID } from '../androidProject';
import { readJson, readText } from '../files';
import { getAppTarget, listConfigurations, openXcodeProject } from '../iosProject';

type Comparison = [label: string, actual: unknown, expected: unknown];

const findValue = (filePath: string, pattern: RegExp): string | undefined => pattern.exec(readText(filePath))?.[1];

/** The app's id, version, build number, display name and root component name agree across both projects. */
export const checkAppIdentity = (): string[] => {
  const { version } = readJson<{ version: string }>('package.json');
  const { name, displayName } = readJson<{ name: string; displayName: string }>('app.json');
  const buildNumber = findValue(ANDROID_BUILD_FILE, /versionCode (\d+)/);
  const buildConfigurations = listConfigurations(getAppTarget(openXcodeProject()));

  const iosComparisons = buildConfigurations.flatMap((configuration): Comparison[] => {
    const { name: configurationName, buildSettings } = configuration.props;
    return [
      [`${configurationName} PRODUCT_BUNDLE_IDENTIFIER`, buildSettings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID],
      [`${configurationName} MARKETING_VERSION`, buildSettings.MARKETING_VERSION, version],
      [`${configurationName} CURRENT_PROJECT_VERSION`, String(buildSettings.CURRENT_PROJECT_VERSION), buildNumber],
      [`${configurationName} CFBundleDisplayName`, configuration.getInfoPlist().CFBundleDisplayName, displayName],
    ];
  });
  const comparisons: Comparison[] = [
    ...iosComparisons,
    ['iOS module name', findValue('ios/Sketchweek/AppDelegate.swift', /withModuleName: "(.*?)"/), name],
    ['namespace', findValue(ANDROID_BUILD_FILE, /namespace "(.*)"/), APP_ID],
    ['applicationId', findValue(ANDROID_BUILD_FILE, /applicationId "(.*)"/), APP_ID],
    ['versionName', findValue(ANDROID_BUILD_FILE, /versionName "(.*)"/), version],
    ['app_name', findValue(`${ANDROID_RESOURCE_DIRECTORY}/values/strings.xml`, /"app_name">(.*?)</), displayName],
    ['Android component name', findValue(`${ANDROID_SOURCE_DIRECTORY}/MainActivity.kt`, /ComponentName.*"(.*)"/), name],
  ];

  return comparisons
    .filter(([, actual, expected]) => actual !== expected)
    .map(([label, actual, expected]) => `${label} is ${actual}, expected ${expected}.`);
};
