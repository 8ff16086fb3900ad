import RNPrint from 'react-native-print';

import type { Printer } from '../clients/printer';
import { PAPER_SIZES } from '../entities/paper';
import { writeCacheFile } from './cacheFile';

export const createNativePrinter = (): Printer => ({
  printPdf: async ({ fileName, base64 }, { paperName, orientation }) => {
    await RNPrint.print({
      filePath: await writeCacheFile(fileName, base64, 'base64'),
      jobName: fileName,
      // iOS keeps the previous job's value if this is omitted.
      isLandscape: orientation === 'landscape',
      // The patch adds this option. Android reads the name, and iOS the size.
      paper: { name: paperName, ...PAPER_SIZES[paperName] },
    });
  },
});
