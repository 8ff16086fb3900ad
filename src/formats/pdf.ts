import { fromByteArray, toByteArray } from 'base64-js';
import { pdf } from 'tinypdf';

import type { Size } from '../entities/paper';

/**
 * A PDF, in Base64, of one page that the image fills. A JPEG is embedded as it is, whereas the pixels of a PNG would
 * have to be decoded and compressed again on the JavaScript thread.
 */
export const writePdf = (jpegBase64: string, { width, height }: Size): string => {
  const document = pdf();
  document.page(width, height, (page) => page.image(toByteArray(jpegBase64), 0, 0, width, height));
  return fromByteArray(document.build());
};
