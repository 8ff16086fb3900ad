export type TextFile = { fileName: string; mimeType: string; text: string };

export type FileSharer = {
  /** Opens the system share sheet. Resolves on cancellation too. */
  shareTextFile: (file: TextFile) => Promise<void>;
};
