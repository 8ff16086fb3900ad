import { getAppTarget, openXcodeProject } from '../iosProject';
import { readIosSourceFiles } from '../iosSources';

/** iOS terminates an app that uses one of these classes without its keys, and App Store Connect rejects the upload. */
const REQUIRED_KEYS_BY_CLASS = {
  AVAudioRecorder: ['NSMicrophoneUsageDescription'],
  AVCaptureDevice: ['NSCameraUsageDescription'],
  CLLocationManager: ['NSLocationWhenInUseUsageDescription'],
  CNContactStore: ['NSContactsUsageDescription'],
  EKEventStore: ['NSCalendarsUsageDescription', 'NSCalendarsFullAccessUsageDescription'],
  PHPhotoLibrary: ['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription'],
};

/** Info.plist has a usage description for each protected resource that the app or a linked library uses. */
export const checkUsageDescriptions = (): string[] => {
  const infoPlist = getAppTarget(openXcodeProject()).getDefaultConfiguration().getInfoPlist();
  const sourceFiles = readIosSourceFiles();

  return Object.entries(REQUIRED_KEYS_BY_CLASS).flatMap(([className, requiredKeys]) => {
    const sourceFile = sourceFiles.find(({ text }) => text.includes(className));
    if (!sourceFile) return [];
    return requiredKeys
      .filter((key) => !infoPlist[key]?.trim())
      .map((key) => `${key} is absent or empty in Info.plist, but ${sourceFile.filePath} uses ${className}.`);
  });
};
