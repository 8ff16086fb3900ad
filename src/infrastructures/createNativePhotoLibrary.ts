import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { z } from 'zod';

import type { PhotoLibrary } from '../clients/photoLibrary';
import { toFileUrl, writeCacheFile } from './cacheFile';

/** From this API level, Android 10, an app adds images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const iosDenialSchema = z.object({
  code: z.enum(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED']),
});

/** The library reads the saved image's record back, so it needs both permissions. They share one prompt. */
const requestStoragePermissions = async (): Promise<boolean> => {
  const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;
  const statuses = await PermissionsAndroid.requestMultiple([READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]);
  return Object.values(statuses).every((status) => status === PermissionsAndroid.RESULTS.GRANTED);
};

export const createNativePhotoLibrary = (): PhotoLibrary => ({
  saveImage: async ({ fileName, base64 }) => {
    const needsStoragePermissions = Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;
    if (needsStoragePermissions && !(await requestStoragePermissions())) return 'denied';

    const filePath = await writeCacheFile(fileName, base64, 'base64');
    try {
      await CameraRoll.saveAsset(toFileUrl(filePath), { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (iosDenialSchema.safeParse(error).success) return 'denied';
      throw error;
    }
  },
  openSettings: () => Linking.openSettings(),
});
