import { writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { createNativeFileSharer } from '../../src/infrastructures/createNativeFileSharer';

jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/caches', writeFile: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fileSharer = createNativeFileSharer();
const file = { fileName: 'Year 9.json', mimeType: 'application/json', text: '{}' };

beforeEach(() => jest.resetAllMocks());

test('shareTextFile writes the text to the caches directory as UTF-8', async () => {
  await fileSharer.shareTextFile(file);

  expect(writeFile).toHaveBeenCalledWith('/caches/Year 9.json', '{}', 'utf8');
});

test('shareTextFile opens the share sheet with a percent-encoded file URL', async () => {
  await fileSharer.shareTextFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/Year%209.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test('shareTextFile rejects without opening the share sheet when the write fails', async () => {
  jest.mocked(writeFile).mockRejectedValue(new Error('Disk full'));

  await expect(fileSharer.shareTextFile(file)).rejects.toThrow('Disk full');
  expect(Share.open).not.toHaveBeenCalled();
});

test('shareBinaryFile decodes the Base64 content into the file that it shares', async () => {
  await fileSharer.shareBinaryFile({ fileName: 'Year 9.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' });

  expect(writeFile).toHaveBeenCalledWith('/caches/Year 9.pdf', 'JVBERg==', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/Year%209.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
