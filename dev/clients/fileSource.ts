import type { FileSource, IncomingFile } from '../../src/clients/fileSource';

const toIncomingFile = (file: File): IncomingFile => ({
  getByteCount: async () => file.size,
  readText: async () => {
    const bytes = await file.arrayBuffer();
    try {
      return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
    } catch {
      return null;
    }
  },
  deleteCopy: async () => {},
});

/** A file dropped on the page stands for one opened from another app. */
export const createBrowserFileSource = (): FileSource => ({
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ? toIncomingFile(input.files[0]) : null);
      input.click();
    }),

  subscribeToOpenedFiles: (listener) => {
    const controller = new AbortController();
    const reportFiles = (event: DragEvent) => {
      event.preventDefault();
      for (const file of Array.from(event.dataTransfer?.files ?? [])) listener(toIncomingFile(file));
    };
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
    window.addEventListener('drop', reportFiles, { signal: controller.signal });
    return () => controller.abort();
  },
});
