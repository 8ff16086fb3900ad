import { toByteArray } from 'base64-js';

import type { BinaryFile } from '../../src/clients/fileSharer';

export const toBlob = ({ base64, mimeType }: BinaryFile): Blob =>
  new Blob([new Uint8Array(toByteArray(base64))], { type: mimeType });

export const downloadBlob = (blob: Blob, fileName: string): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};
