import { lightFormat } from 'date-fns/lightFormat';

import type { Clients } from '../clients';
import type { BinaryFile } from '../clients/fileSharer';
import type { PhotoSaveStatus } from '../clients/photoLibrary';
import type { CaptureSource } from '../clients/viewCapturer';
import { getSizeInPoints, type PageSetup } from '../entities/paper';
import { getSafeFileName } from '../formats/fileName';
import { writePdf } from '../formats/pdf';

/** Outputs rendered pages of a timetable. `name` is the base of the file name. */
export type PageService = {
  printPdf: (sources: CaptureSource[], name: string, pageSetup: PageSetup) => Promise<void>;
  sharePdf: (sources: CaptureSource[], name: string, pageSetup: PageSetup) => Promise<void>;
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
  const createPdfFile = async (sources: CaptureSource[], name: string, pageSetup: PageSetup): Promise<BinaryFile> => {
    // One capture at a time, because each holds a bitmap of up to 27 MB.
    const jpegs: string[] = [];
    for (const source of sources) jpegs.push(await viewCapturer.captureView(source, 'jpg'));
    return {
      fileName: getSafeFileName(name, 'pdf'),
      mimeType: 'application/pdf',
      base64: writePdf(jpegs, getSizeInPoints(pageSetup)),
    };
  };

  const createImageFile = async (source: CaptureSource, name: string): Promise<BinaryFile> => ({
    fileName: getSafeFileName(name, 'png'),
    mimeType: 'image/png',
    base64: await viewCapturer.captureView(source, 'png'),
  });

  return {
    printPdf: async (sources, name, pageSetup) =>
      printer.printPdf(await createPdfFile(sources, name, pageSetup), pageSetup),
    sharePdf: async (sources, name, pageSetup) =>
      fileSharer.shareBinaryFile(await createPdfFile(sources, name, pageSetup)),
    saveImage: async (source, name) => {
      // Android's media store accepts a limited number of files with the same name.
      const timestamp = lightFormat(clock.getNow(), 'yyyy-MM-dd HH.mm.ss');
      return photoLibrary.saveImage(await createImageFile(source, `${name} ${timestamp}`));
    },
    shareImage: async (source, name) => fileSharer.shareBinaryFile(await createImageFile(source, name)),
    openPhotoSettings: photoLibrary.openSettings,
  };
};
