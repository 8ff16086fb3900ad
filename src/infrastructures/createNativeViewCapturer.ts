import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '../clients/viewCapturer';

/** A PNG ignores it. */
const JPEG_QUALITY = 0.95;

export const createNativeViewCapturer = (): ViewCapturer => ({
  captureView: ({ view, pixelSize }, format) =>
    captureRef(view as View, {
      ...pixelSize,
      sizeUnit: 'px',
      format,
      quality: JPEG_QUALITY,
      result: 'base64',
      // The default method on iOS can return a blank image for a view that is larger than the screen.
      useRenderInContext: true,
    }),
});
