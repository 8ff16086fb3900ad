import type { Printer } from '../../src/clients/printer';
import { toBlob } from './download';

/** Opens the PDF in a new tab. Its URL is never revoked, because the tab needs it to reload and to save the file. */
export const createBrowserPrinter = (): Printer => ({
  printPdf: async (file) => {
    if (!window.open(URL.createObjectURL(toBlob(file)))) throw new Error('The browser blocked window.open.');
  },
});
