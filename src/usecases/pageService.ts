import { lightFormat } from 'date-fns/lightFormat';

import type { Clients } from '../clients';
import type { BinaryFile } from '../clients/fileSharer';
import type { PhotoSaveStatus } from '../clients/photoLibrary';
import type { CaptureSource } from '../clients/viewCapturer';
import { getSizeInPoints, type PageSetup } from '../entities/paper';
import { getSafeFileName } from '../formats/fileName';
import { writePdf } from '../formats/pdf';

/** Outputs a rendered page of a timetable. `name` is the timetable's name. */
export type PageService = {
  printPdf: (source: CaptureSource, name: string, pageSetup: PageSetup) => Promise<void>;
  sharePdf: (source: CaptureSource, name: string, pageSetup: PageSetup) => Promise<void>;
  saveImage: (source: CaptureSource, name: string) => Promise<PhotoSaveStatus>;
  shareImage: (source: CaptureSource, name: string) => Promise<void>;
  openPhotoSettings: () => Promise<void>;
};

type Dependencies = Pick<Clients, 'clock' | 'fileSharer' | 'photoLibrary' | 'printer' | 'viewCapturer'>;

export const createPageService = ({
  clock,
  fileSharer,
  photoLibrary,
  printer,
  viewCapturer,
}: Dependencies): PageService => {
  const createPdfFile = async (source: CaptureSource, name: string, pageSetup: PageSetup): Promise<BinaryFile> => ({
    fileName: getSafeFileName(name, 'pdf'),
    mimeType: 'application/pdf',
    base64: writePdf(await viewCapturer.captureView(source, 'jpg'), getSizeInPoints(pageSetup)),
  });

  const createImageFile = async (source: CaptureSource, name: string): Promise<BinaryFile> => ({
    fileName: getSafeFileName(name, 'png'),
    mimeType: 'image/png',
    base64: await viewCapturer.captureView(source, 'png'),
  });

  return {
    printPdf: async (source, name, pageSetup) =>
      printer.printPdf(await createPdfFile(source, name, pageSetup), pageSetup),
    sharePdf: async (source, name, pageSetup) =>
      fileSharer.shareBinaryFile(await createPdfFile(source, name, pageSetup)),
    saveImage: async (source, name) => {
      // Android's media store accepts a limited number of files with the same name.
      const timestamp = lightFormat(clock.getNow(), 'yyyy-MM-dd HH.mm.ss');
      return photoLibrary.saveImage(await createImageFile(source, `${name} ${timestamp}`));
    },
    shareImage: async (source, name) => fileSharer.shareBinaryFile(await createImageFile(source, name)),
    openPhotoSettings: photoLibrary.openSettings,
  };
};
