import { readText } from '../files';
import { readIosSourceFiles } from '../iosSources';

const MANIFEST_PATH = 'ios/Sketchweek/PrivacyInfo.xcprivacy';

/** Apple's required reason APIs. App Store Connect rejects an upload that links one without its category. */
const API_PATTERN_BY_CATEGORY = {
  NSPrivacyAccessedAPICategoryFileTimestamp: /(?:creation|modification)Date|getattrlist|\b[fl]?stat(?:at)?\(/i,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
  NSPrivacyAccessedAPICategoryDiskSpace: /volume(?:Available|Total)Capacity|system(?:Free)?Size\b|\bf?statv?fs\(/i,
  NSPrivacyAccessedAPICategoryActiveKeyboards: /activeInputModes/,
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults|@AppStorage/,
};

/** The app's privacy manifest declares each required reason API that the app or a linked library calls. */
export const checkPrivacyManifest = (): string[] => {
  const manifestText = readText(MANIFEST_PATH);
  const sourceFiles = readIosSourceFiles();

  return Object.entries(API_PATTERN_BY_CATEGORY).flatMap(([category, apiPattern]) => {
    const sourceFile = sourceFiles.find(({ text }) => apiPattern.test(text));
    return sourceFile && !manifestText.includes(category)
      ? [`${category} is absent from ${MANIFEST_PATH}, but ${sourceFile.filePath} calls an API of that category.`]
      : [];
  });
};
