import { createRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { CaptureSource } from '../../../clients/viewCapturer';
import { scaleSize } from '../../../entities/paper';
import type { PageLayout } from '../TimetablePage/pageLayout';
import { PIXELS_PER_UNIT } from '../TimetablePage/pageSize';

/** A `PagePreview` attaches `captureRef` to the view that it shows. */
export type Page = { layout: PageLayout; captureRef: RefObject<View | null> };

export const createPage = (layout: PageLayout): Page => ({ layout, captureRef: createRef() });

export const getCaptureSource = ({ layout, captureRef }: Page): CaptureSource => {
  if (!captureRef.current) throw new Error('captureRef is not attached to a mounted PagePreview.');
  return { view: captureRef.current, pixelSize: scaleSize(layout.size, PIXELS_PER_UNIT) };
};
