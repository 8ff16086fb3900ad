import { pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import { copyFile, exists, readFile, stat, unlink } from 'react-native-fs';

import { createNativeFileSource } from '../../src/infrastructures/createNativeFileSource';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  copyFile: jest.fn(async () => {}),
  exists: jest.fn(async () => true),
  readFile: jest.fn(async () => ''),
  stat: jest.fn(async () => ({ size: 2 })),
  unlink: jest.fn(async () => {}),
}));

const fileSource = createNativeFileSource();
const FILE_URL = 'file:///Inbox/Year%209%20%231.sketchweek';
const FILE_PATH = '/Inbox/Year 9 #1.sketchweek';
const CONTENT_URI = 'content://downloads/document/msf%3A12';

const pickOnPlatform = (platform, uri, size = null) => {
  jest.replaceProperty(Platform, 'OS', platform);
  pick.mockResolvedValue([{ uri, size }]);
  return fileSource.pickFile();
};

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  test('offers all files', async () => {
    await pickOnPlatform('ios', FILE_URL);

    expect(pick).toHaveBeenCalledWith({ mode: 'import' });
  });

  test('resolves with null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileSource.pickFile()).toBeNull();
  });

  test('rejects on another error', async () => {
    pick.mockRejectedValue(new Error('No picker'));

    await expect(fileSource.pickFile()).rejects.toThrow('No picker');
  });
});

describe('a file', () => {
  test('on iOS is read from its decoded path', async () => {
    await (await pickOnPlatform('ios', FILE_URL)).readText();

    expect(readFile).toHaveBeenCalledWith(FILE_PATH, 'base64');
  });

  test('on Android is measured without a copy', async () => {
    stat.mockResolvedValueOnce({ size: 6_000_000 });

    expect(await (await pickOnPlatform('android', CONTENT_URI)).getByteCount()).toBe(6_000_000);
    expect(stat.mock.calls).toEqual([[CONTENT_URI]]);
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('that an Android provider streams is copied once, and measured and read from that copy', async () => {
    const file = await pickOnPlatform('android', CONTENT_URI);
    stat.mockResolvedValueOnce({ size: -1 });

    await file.getByteCount();
    await file.readText();

    expect(copyFile.mock.calls).toEqual([[CONTENT_URI, expect.stringMatching(/^\/caches\//)]]);
    expect(stat).toHaveBeenCalledWith(copyFile.mock.lastCall[1]);
    expect(readFile).toHaveBeenCalledWith(copyFile.mock.lastCall[1], 'base64');
  });

  test('whose size the picker reports is not copied to be measured', async () => {
    const file = await pickOnPlatform('android', CONTENT_URI, 6_000_000);

    expect(await file.getByteCount()).toBe(6_000_000);
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('is decoded as UTF-8', async () => {
    const text = '\uFEFFCafé 100%41 数学 🎨\n';
    readFile.mockResolvedValueOnce(Buffer.from(text).toString('base64'));

    expect(await (await pickOnPlatform('ios', FILE_URL)).readText()).toBe(text);
  });

  test('that is not UTF-8 reads as null', async () => {
    readFile.mockResolvedValueOnce(Buffer.from('Café au lait', 'latin1').toString('base64'));

    expect(await (await pickOnPlatform('ios', FILE_URL)).readText()).toBeNull();
  });

  test('that the device cannot read rejects', async () => {
    readFile.mockRejectedValueOnce({ code: 'ENOENT' });

    await expect((await pickOnPlatform('ios', FILE_URL)).readText()).rejects.toEqual({ code: 'ENOENT' });
  });

  test.each([
    ['ios', FILE_URL, FILE_PATH],
    ['android', CONTENT_URI, expect.stringMatching(/^\/caches\//)],
  ])('on %s deletes only the app’s copy', async (platform, uri, expectedPath) => {
    await (await pickOnPlatform(platform, uri)).deleteCopy();

    expect(unlink.mock.calls).toEqual([[expectedPath]]);
  });

  test('that was never copied has nothing to delete', async () => {
    exists.mockResolvedValueOnce(false);

    await (await pickOnPlatform('android', CONTENT_URI)).deleteCopy();

    expect(unlink).not.toHaveBeenCalled();
  });
});

describe('subscribeToOpenedFiles', () => {
  const subscribeOnPlatform = async (platform, initialUrl = null) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    const listener = jest.fn();
    fileSource.subscribeToOpenedFiles(listener);
    await Linking.getInitialURL();
    return { listener, openUrl: (url) => Linking.addEventListener.mock.lastCall[1]({ url }) };
  };

  test('on Android reports the file that launched the app', async () => {
    expect((await subscribeOnPlatform('android', CONTENT_URI)).listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['ios', FILE_URL],
    ['android', CONTENT_URI],
  ])('on %s reports a file that arrives as an event', async (platform, url) => {
    const { listener, openUrl } = await subscribeOnPlatform(platform);

    openUrl(url);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['ios', 'sketchweek://timetable/1'],
    ['android', FILE_URL],
  ])('on %s ignores %s', async (platform, url) => {
    expect((await subscribeOnPlatform(platform, url)).listener).not.toHaveBeenCalled();
  });
});
