import { checkAndroidClasses } from './checks/androidClasses';
import { checkAndroidPermissions } from './checks/androidPermissions';
import { checkAndroidResources } from './checks/androidResources';
import { checkAppGroup } from './checks/appGroup';
import { checkAppIdentity } from './checks/appIdentity';
import { checkAssetCatalogs } from './checks/assetCatalogs';
import { checkAutolinking } from './checks/autolinking';
import { checkBundles } from './checks/bundles';
import { checkCodegen } from './checks/codegen';
import { checkFonts } from './checks/fonts';
import { checkLicenses } from './checks/licenses';
import { checkPrivacyManifest } from './checks/privacyManifest';
import { checkSounds } from './checks/sounds';
import { checkSwiftSyntax } from './checks/swiftSyntax';
import { checkUsageDescriptions } from './checks/usageDescriptions';
import { checkWidgetExtension } from './checks/widgetExtension';
import { checkXcodeProject } from './checks/xcodeProject';

/** Returns one message per defect. Paths are relative to the repository root, which is the working directory. */
type Check = () => string[];

const CHECKS: Record<string, Check> = {
  'app-identity': checkAppIdentity,
  fonts: checkFonts,
  licenses: checkLicenses,
  sounds: checkSounds,
  'xcode-project': checkXcodeProject,
  'widget-extension': checkWidgetExtension,
  'app-group': checkAppGroup,
  'usage-descriptions': checkUsageDescriptions,
  'privacy-manifest': checkPrivacyManifest,
  'asset-catalogs': checkAssetCatalogs,
  'swift-syntax': checkSwiftSyntax,
  'android-classes': checkAndroidClasses,
  'android-resources': checkAndroidResources,
  'android-permissions': checkAndroidPermissions,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundles: checkBundles,
};

const runCheck = (checkName: string): string[] => {
  const check = CHECKS[checkName];
  if (!check) return [`Unknown check. Expected one of: ${Object.keys(CHECKS).join(', ')}.`];
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
};

const requestedNames = process.argv.slice(2);

for (const checkName of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const errors = runCheck(checkName);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const message of errors) console.log(`     ${message}`);
  if (errors.length > 0) process.exitCode = 1;
}
