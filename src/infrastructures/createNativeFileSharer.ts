import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import type { FileSharer } from '../clients/fileSharer';

export const createNativeFileSharer = (): FileSharer => ({
  shareTextFile: async ({ fileName, mimeType, text }) => {
    // On Android, the caches directory is the only private one that react-native-share's file provider serves.
    const filePath = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(filePath, text, 'utf8');
    await Share.open({ url: `file://${encodeURI(filePath)}`, type: mimeType, failOnCancel: false });
  },
});
