import Share from 'react-native-share';

import type { FileSharer } from '../clients/fileSharer';
import { toFileUrl, writeCacheFile } from './cacheFile';

const openShareSheet = async (filePath: string, mimeType: string): Promise<void> => {
  await Share.open({ url: toFileUrl(filePath), type: mimeType, failOnCancel: false });
};

export const createNativeFileSharer = (): FileSharer => ({
  shareTextFile: async ({ fileName, mimeType, text }) =>
    openShareSheet(await writeCacheFile(fileName, text, 'utf8'), mimeType),
  shareBinaryFile: async ({ fileName, mimeType, base64 }) =>
    openShareSheet(await writeCacheFile(fileName, base64, 'base64'), mimeType),
});
