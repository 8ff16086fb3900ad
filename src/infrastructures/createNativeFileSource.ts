import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { CachesDirectoryPath, copyFile, exists, readFile, stat, unlink } from 'react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { FileSource, IncomingFile } from '../clients/fileSource';
import { createNativeLinkSource } from './createNativeLinkSource';

/** iOS hands over a copy inside the app's container. Android hands over access to the other app's original. */
const getFileScheme = (): string => (Platform.OS === 'ios' ? 'file://' : 'content://');

/**
 * Returns `null` if the bytes are not UTF-8. These functions are native to Hermes, whereas the decoder of
 * react-native-fs is JavaScript and blocks for seconds on a 5 MB file.
 */
const decodeUtf8 = (base64: string): string | null => {
  const percentEncodedText = escape(atob(base64));
  try {
    return decodeURIComponent(percentEncodedText);
  } catch {
    return null;
  }
};

const createIncomingFile = (uri: string, reportedByteCount: number | null): IncomingFile => {
  const isCopy = Platform.OS === 'ios';
  const copyPath = isCopy ? decodeURIComponent(uri.slice('file://'.length)) : `${CachesDirectoryPath}/${createUuid()}`;

  let copyPromise = isCopy ? Promise.resolve() : undefined;
  const getCopyPath = async (): Promise<string> => {
    await (copyPromise ??= copyFile(uri, copyPath));
    return copyPath;
  };

  // A provider that streams its content reports a size of -1. Only then is the file copied to be measured.
  const measureFile = async (): Promise<number> => {
    const { size } = await stat(isCopy ? copyPath : uri);
    return size >= 0 ? size : (await stat(await getCopyPath())).size;
  };

  return {
    getByteCount: async () => reportedByteCount ?? measureFile(),
    readText: async () => decodeUtf8(await readFile(await getCopyPath(), 'base64')),
    deleteCopy: async () => {
      if (await exists(copyPath)) await unlink(copyPath);
    },
  };
};

export const createNativeFileSource = (): FileSource => ({
  pickFile: async () => {
    try {
      // The picker filters by type, which a file can lose on its way, so it offers all files.
      const [{ uri, size }] = await pick({ mode: 'import' });
      return createIncomingFile(uri, size);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  subscribeToOpenedFiles: (listener) =>
    createNativeLinkSource().subscribeToUrls((url) => {
      if (url.startsWith(getFileScheme())) listener(createIncomingFile(url, null));
    }),
});
