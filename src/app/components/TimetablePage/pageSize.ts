import { getSizeInPoints, type PageSetup, POINTS_PER_INCH, scaleSize, type Size } from '../../../entities/paper';

// A page is laid out in units of its own, the same on every device. iOS rasterizes text at the screen's density before
// any transform applies, and its lowest density is 2, so a capture has no more than two pixels a unit.
const UNITS_PER_INCH = 120;
export const PIXELS_PER_UNIT = 2;

export const IMAGE_PAGE_SIZE: Size = { width: 900, height: 1200 };

export const getPaperPageSize = (pageSetup: PageSetup): Size => {
  const { width, height } = scaleSize(getSizeInPoints(pageSetup), UNITS_PER_INCH / POINTS_PER_INCH);
  return { width: Math.round(width), height: Math.round(height) };
};
