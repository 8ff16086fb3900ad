import type { FileSharer } from '../../src/clients/fileSharer';

/** Downloads the file in place of opening a share sheet. */
export const createBrowserFileSharer = (): FileSharer => ({
  shareTextFile: async ({ fileName, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
});
