import { listFiles, readText } from '../files';
import { listConfigurations, listTargets, NATIVE_SOURCE_PATTERN, openXcodeProject } from '../iosProject';

const SETTING_NAME = 'APP_GROUP_IDENTIFIER';
const SETTING_REFERENCE = `$(${SETTING_NAME})`;
const ENTITLEMENT_KEY = 'com.apple.security.application-groups';

/** One project-level build setting names the App Group, and both targets' entitlements and Info.plist refer to it. */
export const checkAppGroup = (): string[] => {
  const project = openXcodeProject();
  const errors: string[] = [];

  const identifiers = project.rootObject.props.buildConfigurationList.props.buildConfigurations.map(({ props }) =>
    String(Reflect.get(props.buildSettings, SETTING_NAME)),
  );
  if (new Set(identifiers).size !== 1 || !identifiers[0]?.startsWith('group.')) {
    errors.push(`${SETTING_NAME} is [${identifiers.join(', ')}], expected one value that starts with "group.".`);
  }

  for (const target of listTargets(project)) {
    for (const configuration of listConfigurations(target)) {
      const label = `${target.props.name} ${configuration.props.name}`;
      const values = {
        [ENTITLEMENT_KEY]: configuration.getEntitlements()?.[ENTITLEMENT_KEY]?.join(', '),
        AppGroupIdentifier: configuration.getInfoPlist().AppGroupIdentifier,
      };
      for (const [key, value] of Object.entries(values)) {
        if (value !== SETTING_REFERENCE) errors.push(`${label} ${key} is ${value}, expected ${SETTING_REFERENCE}.`);
      }
      if (SETTING_NAME in configuration.props.buildSettings) errors.push(`${label} overrides ${SETTING_NAME}.`);
    }
  }

  const filesWithLiteral = listFiles('ios')
    .filter((filePath) => NATIVE_SOURCE_PATTERN.test(filePath))
    .filter((filePath) => readText(filePath).includes('"group.'));
  return [...errors, ...filesWithLiteral.map((filePath) => `${filePath} contains an App Group as a string literal.`)];
};
