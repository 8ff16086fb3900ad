import type { PageSetup } from '../entities/paper';
import type { BinaryFile } from './fileSharer';

export type Printer = {
  /** Opens the system print dialog with `pageSetup` selected. Resolves when it closes, on cancellation too. */
  printPdf: (file: BinaryFile, pageSetup: PageSetup) => Promise<void>;
};
