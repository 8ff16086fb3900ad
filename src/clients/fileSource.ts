/** A file that the user picked, or opened from another app. Its name and type say nothing reliable about it. */
export type IncomingFile = {
  getByteCount: () => Promise<number>;
  /** Resolves with `null` if the content is not UTF-8. */
  readText: () => Promise<string | null>;
  /** Deletes the app's temporary copy, never the original. */
  deleteCopy: () => Promise<void>;
};

export type FileSource = {
  /** Opens the system file picker. Resolves with `null` on cancellation. */
  pickFile: () => Promise<IncomingFile | null>;
  /** Reports the file that launched the app, if any, and each one opened later. Returns the unsubscribe function. */
  subscribeToOpenedFiles: (listener: (file: IncomingFile) => void) => () => void;
};
