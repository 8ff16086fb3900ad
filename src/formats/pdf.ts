import { fromByteArray, toByteArray } from 'base64-js';
import { pdf } from 'tinypdf';

import type { Size } from '../entities/paper';

/**
 * A PDF, in Base64, with a page for each Base64 image, which fills it. A JPEG is embedded as it is, whereas the pixels
 * of a PNG would have to be decoded and compressed again on the JavaScript thread.
 */
export const writePdf = (jpegs: string[], { width, height }: Size): string => {
  const document = pdf();
  for (const jpeg of jpegs) {
    document.page(width, height, (page) => page.image(toByteArray(jpeg), 0, 0, width, height));
  }
  return fromByteArray(document.build());
};
