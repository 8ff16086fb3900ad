import type { FileSharer } from '../../src/clients/fileSharer';
import { downloadBlob, toBlob } from './download';

/** Downloads the file in place of opening a share sheet. */
export const createBrowserFileSharer = (): FileSharer => ({
  shareTextFile: async ({ fileName, mimeType, text }) => downloadBlob(new Blob([text], { type: mimeType }), fileName),
  shareBinaryFile: async (file) => downloadBlob(toBlob(file), file.fileName),
});
