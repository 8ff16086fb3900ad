import type { PhotoLibrary } from '../../src/clients/photoLibrary';
import { downloadBlob, toBlob } from './download';

/** Downloads the image in place of saving it. Opening the settings grants permission. */
export const createBrowserPhotoLibrary = (isInitiallyDenied: boolean): PhotoLibrary => {
  let isDenied = isInitiallyDenied;

  return {
    saveImage: async (file) => {
      if (isDenied) return 'denied';
      downloadBlob(toBlob(file), file.fileName);
      return 'saved';
    },
    openSettings: async () => {
      isDenied = false;
    },
  };
};
