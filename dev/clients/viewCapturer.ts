import { domToJpeg, domToPng } from 'modern-screenshot';

import type { ViewCapturer } from '../../src/clients/viewCapturer';

/** A copy gets the computed `display`, which in Chromium is not the `-webkit-box` that an ellipsis needs. */
const restoreLineClamp = (node: Node): void => {
  if (node instanceof HTMLElement && Number(node.style.webkitLineClamp) > 0) node.style.display = '-webkit-box';
};

export const createBrowserViewCapturer = (): ViewCapturer => ({
  captureView: async ({ view, pixelSize }, format) => {
    const renderDataUrl = format === 'png' ? domToPng : domToJpeg;
    const dataUrl = await renderDataUrl(view as HTMLElement, {
      ...pixelSize,
      style: { transform: `scale(${devicePixelRatio})`, transformOrigin: 'top left' },
      quality: 0.95,
      onCloneEachNode: restoreLineClamp,
    });
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
});
