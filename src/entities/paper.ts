export type Size = { width: number; height: number };

export const POINTS_PER_INCH = 72;

export const PAPER_NAMES = ['A4', 'A5', 'Letter', 'Legal'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

/** In points, in portrait orientation. */
export const PAPER_SIZES: Record<PaperName, Size> = {
  A4: { width: 595.28, height: 841.89 },
  A5: { width: 419.53, height: 595.28 },
  Letter: { width: 612, height: 792 },
  Legal: { width: 612, height: 1008 },
};

/** The regions for which the Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export type Orientation = 'portrait' | 'landscape';
export type PageSetup = { paperName: PaperName; orientation: Orientation };

export const getDefaultPaperName = (regionCode: string): PaperName =>
  LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4';

export const getSizeInPoints = ({ paperName, orientation }: PageSetup): Size => {
  const { width, height } = PAPER_SIZES[paperName];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
};

export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: width * scale,
  height: height * scale,
});
