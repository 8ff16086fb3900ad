import path from 'node:path';

import { ANDROID_BUILD_FILE } from '../androidProject';
import { listFiles, readText } from '../files';
import { getAppTarget, listBuildPhaseFiles, openXcodeProject } from '../iosProject';

const ASSET_DIRECTORY = 'src/app/assets';

/** Both platforms package the font files of the asset directory, and iOS registers exactly those. */
export const checkFonts = (): string[] => {
  const fontPaths = listFiles(`${ASSET_DIRECTORY}/fonts`, '.otf');
  const appTarget = getAppTarget(openXcodeProject());
  const resourcePaths = listBuildPhaseFiles(appTarget.getResourcesBuildPhase());

  const errors = fontPaths
    .filter((fontPath) => !resourcePaths.includes(fontPath))
    .map((fontPath) => `${fontPath} is not in the app target's Resources build phase.`);

  const registeredFonts: string[] = appTarget.getDefaultConfiguration().getInfoPlist().UIAppFonts;
  const actualNames = registeredFonts.sort().join(', ');
  const expectedNames = fontPaths
    .map((fontPath) => path.basename(fontPath))
    .sort()
    .join(', ');
  if (actualNames !== expectedNames) errors.push(`UIAppFonts is [${actualNames}], expected [${expectedNames}].`);

  if (!readText(ANDROID_BUILD_FILE).includes(`assets.srcDir "../../${ASSET_DIRECTORY}"`)) {
    errors.push(`${ANDROID_BUILD_FILE} does not package ${ASSET_DIRECTORY}.`);
  }
  return errors;
};
