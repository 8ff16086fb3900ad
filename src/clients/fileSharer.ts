type TextFile = { fileName: string; mimeType: string; text: string };
export type BinaryFile = { fileName: string; mimeType: string; base64: string };

/** Both methods open the system share sheet, and resolve on cancellation too. */
export type FileSharer = {
  shareTextFile: (file: TextFile) => Promise<void>;
  shareBinaryFile: (file: BinaryFile) => Promise<void>;
};
