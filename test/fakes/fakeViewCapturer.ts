import { fromByteArray } from 'base64-js';

/** The start of a JPEG file, up to the frame header that states its size. */
export const buildJpegBase64 = ({ width, height }) => {
  const toBytes = (value) => [Math.floor(value / 256), value % 256];
  return fromByteArray(Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, ...toBytes(height), ...toBytes(width), 3, 0));
};

export const PNG_BASE64 = 'iVBORw0KGgo=';

export const createFakeViewCapturer = () => ({
  captureView: jest.fn(async ({ pixelSize }, format) => (format === 'jpg' ? buildJpegBase64(pixelSize) : PNG_BASE64)),
});
