import { toByteArray } from 'base64-js';
import { pdf } from 'tinypdf';

import type { Size } from '../entities/paper';

/** Each byte becomes an argument of one call, so this stays far below the engines' limits on their count. */
const CHUNK_BYTE_COUNT = 8192;

/** Leaves the loops over the bytes to the engine. An interpreter takes several times as long with base64-js. */
const encodeBase64 = (bytes: Uint8Array): string => {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(''));
};

/**
 * A PDF, in Base64, with a page for each Base64 image, which fills it. A JPEG is embedded as it is, whereas the pixels
 * of a PNG would have to be decoded and compressed again on the JavaScript thread.
 */
export const writePdf = (jpegs: string[], { width, height }: Size): string => {
  const document = pdf();
  for (const jpeg of jpegs) {
    document.page(width, height, (page) => page.image(toByteArray(jpeg), 0, 0, width, height));
  }
  return encodeBase64(document.build());
};
