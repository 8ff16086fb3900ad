import { domToJpeg, domToPng } from 'modern-screenshot';

import type { ViewCapturer } from '../../src/clients/viewCapturer';

export const createBrowserViewCapturer = (): ViewCapturer => ({
  captureView: async ({ view, pixelSize }, format) => {
    const renderDataUrl = format === 'png' ? domToPng : domToJpeg;
    const dataUrl = await renderDataUrl(view as HTMLElement, {
      ...pixelSize,
      style: { transform: `scale(${devicePixelRatio})`, transformOrigin: 'top left' },
      quality: 0.95,
    });
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
});
