import { fromByteArray } from 'base64-js';

import type { Size } from '../src/entities/paper';

/** The start of a JPEG file, up to the frame header that states its size. */
export const buildJpegBase64 = ({ width, height }: Size) => {
  const toBytes = (value: number) => [Math.floor(value / 256), value % 256];
  return fromByteArray(Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, ...toBytes(height), ...toBytes(width), 3, 0));
};
