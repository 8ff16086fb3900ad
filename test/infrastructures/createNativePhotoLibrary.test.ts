import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { writeFile } from 'react-native-fs';

import { createNativePhotoLibrary } from '../../src/infrastructures/createNativePhotoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: jest.fn() } }));
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/caches', writeFile: jest.fn() }));

const STORAGE_PERMISSIONS = ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.WRITE_EXTERNAL_STORAGE'];

const photoLibrary = createNativePhotoLibrary();
const file = { fileName: 'Year 9.png', mimeType: 'image/png', base64: 'iVBORw==' };

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};
const mockStoragePrompt = (status) =>
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue(Object.fromEntries(STORAGE_PERMISSIONS.map((permission) => [permission, status])));
const rejectSave = (code) =>
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce(Object.assign(new Error(code), { code }));

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios', '18.0');
});

test('saveImage saves a cache file as a photo', async () => {
  await expect(photoLibrary.saveImage(file)).resolves.toBe('saved');

  expect(writeFile).toHaveBeenCalledWith('/caches/Year 9.png', 'iVBORw==', 'base64');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///caches/Year%209.png', { type: 'photo' });
});

test.each([
  ['ios', '18.0'],
  ['android', 29],
])('%s %s gets no request for the storage permissions', async (os, version) => {
  setPlatform(os, version);
  const requestMultiple = mockStoragePrompt('denied');

  await expect(photoLibrary.saveImage(file)).resolves.toBe('saved');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('Android 9 saves once the storage permissions are granted', async () => {
  setPlatform('android', 28);
  const requestMultiple = mockStoragePrompt('granted');

  await expect(photoLibrary.saveImage(file)).resolves.toBe('saved');

  expect(requestMultiple).toHaveBeenCalledWith(STORAGE_PERMISSIONS);
});

test.each(['denied', 'never_ask_again'])(
  'the status %s on Android 9 is a denial that saves nothing',
  async (status) => {
    setPlatform('android', 28);
    mockStoragePrompt(status);

    await expect(photoLibrary.saveImage(file)).resolves.toBe('denied');

    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  },
);

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])('%s on iOS is a denial', async (code) => {
  rejectSave(code);

  await expect(photoLibrary.saveImage(file)).resolves.toBe('denied');
});

test('saveImage rejects on any other error', async () => {
  rejectSave('E_UNABLE_TO_SAVE');

  await expect(photoLibrary.saveImage(file)).rejects.toThrow('E_UNABLE_TO_SAVE');
});

test('openSettings opens the system settings', async () => {
  await photoLibrary.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
