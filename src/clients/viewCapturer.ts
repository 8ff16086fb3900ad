import type { Size } from '../entities/paper';

/** `view` is the instance of a mounted `View`. It covers `pixelSize` physical pixels, so no capture is resampled. */
export type CaptureSource = { view: object; pixelSize: Size };

export type ViewCapturer = {
  /** Resolves with the image in Base64. The transforms and clipping of the view's ancestors do not apply. */
  captureView: (source: CaptureSource, format: 'png' | 'jpg') => Promise<string>;
};
