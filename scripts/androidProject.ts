/** Android's application id and namespace, and the bundle identifier on iOS. */
export const APP_ID = 'app.sketchweek';
export const ANDROID_BUILD_FILE = 'android/app/build.gradle';
export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main/java/app/sketchweek';
/** The only copy of the alert sounds. The Xcode project and the preview refer to it too. */
export const SOUND_DIRECTORY = `${ANDROID_RESOURCE_DIRECTORY}/raw`;
