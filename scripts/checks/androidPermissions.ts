import { ANDROID_MANIFEST } from '../androidProject';
import { listFiles } from '../files';
import { listAndroidLibraryDirectories } from '../reactNativeCli';
import { listXmlElements } from '../xml';

type Permission = { name: string | null; isRemoved: boolean };

const INTERNET_PERMISSION = 'android.permission.INTERNET';

const listPermissions = (manifestPath: string): Permission[] =>
  listXmlElements(manifestPath, 'uses-permission').map((element) => ({
    name: element.getAttribute('android:name'),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));

const listLibraryManifests = (): string[] =>
  listAndroidLibraryDirectories().flatMap((directory) => listFiles(directory, 'AndroidManifest.xml'));

/** The app's manifest declares or removes every permission that a linked library adds, and does not request INTERNET. */
export const checkAndroidPermissions = (): string[] => {
  const appPermissions = listPermissions(ANDROID_MANIFEST);
  const appPermissionNames = appPermissions.map(({ name }) => name);

  const errors = listLibraryManifests().flatMap((manifestPath) =>
    listPermissions(manifestPath)
      .filter(({ name }) => !appPermissionNames.includes(name))
      .map(({ name }) => `${manifestPath} adds ${name}. Declare or remove it in ${ANDROID_MANIFEST}.`),
  );
  if (appPermissions.some(({ name, isRemoved }) => name === INTERNET_PERMISSION && !isRemoved)) {
    errors.push(`${ANDROID_MANIFEST} requests ${INTERNET_PERMISSION}, which only the debug manifest may do.`);
  }
  return errors;
};
