import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import type { CaptureSource } from '../../../clients/viewCapturer';
import { scaleSize, type Size } from '../../../entities/paper';
import { PIXELS_PER_UNIT } from '../TimetablePage/pageSize';

type PageCapture = { captureRef: RefObject<View | null>; getCaptureSource: () => CaptureSource };

/** Pass `captureRef` to the `PagePreview` of a page of `pageSize`. */
export const usePageCapture = (pageSize: Size): PageCapture => {
  const captureRef = useRef<View>(null);

  const getCaptureSource = () => {
    if (!captureRef.current) throw new Error('captureRef is not attached to a mounted PagePreview.');
    return { view: captureRef.current, pixelSize: scaleSize(pageSize, PIXELS_PER_UNIT) };
  };

  return { captureRef, getCaptureSource };
};
