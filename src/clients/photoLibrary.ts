import type { BinaryFile } from './fileSharer';

export type PhotoSaveStatus = 'saved' | 'denied';

export type PhotoLibrary = {
  /** Requests the permission if the system still allows that. */
  saveImage: (file: BinaryFile) => Promise<PhotoSaveStatus>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
};
