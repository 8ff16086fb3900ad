import { buildJpegBase64 } from '../jpeg';

export const PNG_BASE64 = 'iVBORw0KGgo=';

export const createFakeViewCapturer = () => ({
  captureView: jest.fn(async ({ pixelSize }, format) => (format === 'jpg' ? buildJpegBase64(pixelSize) : PNG_BASE64)),
});
