import { writeFile } from 'react-native-fs';
import RNPrint from 'react-native-print';

import { createNativePrinter } from '../../src/infrastructures/createNativePrinter';

jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/caches', writeFile: jest.fn() }));
jest.mock('react-native-print', () => ({ print: jest.fn() }));

const printer = createNativePrinter();
const file = { fileName: 'Year 9.pdf', mimeType: 'application/pdf', base64: 'JVBERg==' };
const pageSetup = { paperName: 'A4', orientation: 'portrait' };

beforeEach(() => jest.resetAllMocks());

test('printPdf writes the PDF to the caches directory', async () => {
  await printer.printPdf(file, pageSetup);

  expect(writeFile).toHaveBeenCalledWith('/caches/Year 9.pdf', 'JVBERg==', 'base64');
});

test.each([
  ['portrait', false],
  ['landscape', true],
])(
  'a %s job has a bare path, an explicit orientation and the portrait paper size',
  async (orientation, isLandscape) => {
    await printer.printPdf(file, { paperName: 'Legal', orientation });

    expect(RNPrint.print).toHaveBeenCalledWith({
      filePath: '/caches/Year 9.pdf',
      jobName: 'Year 9.pdf',
      isLandscape,
      paper: { name: 'Legal', width: 612, height: 1008 },
    });
  },
);

test.each([
  ['iOS', null],
  ['Android', 'Year 9.pdf'],
])('printPdf resolves when the dialog is cancelled on %s', async (_platform, result) => {
  jest.mocked(RNPrint.print).mockResolvedValue(result);

  await expect(printer.printPdf(file, pageSetup)).resolves.toBeUndefined();
});

test('printPdf rejects when the job fails', async () => {
  jest.mocked(RNPrint.print).mockRejectedValue(new Error('Unable to print this filePath'));

  await expect(printer.printPdf(file, pageSetup)).rejects.toThrow('Unable to print');
});
