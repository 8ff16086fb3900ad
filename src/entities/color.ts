import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { z } from 'zod';

extend([accessibilityPlugin]);

/** Colors are stored as upper-case `#RRGGBB`, so that equal colors are equal strings. */
export const colorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'Enter a color like #1B74CF')
  .toUpperCase();

export const PALETTE = [
  { name: 'Red', color: '#D5384E' },
  { name: 'Orange', color: '#F9A254' },
  { name: 'Yellow', color: '#F9D157' },
  { name: 'Lime', color: '#B5DC5C' },
  { name: 'Green', color: '#1B8552' },
  { name: 'Mint', color: '#5AD8CE' },
  { name: 'Blue', color: '#1B74CF' },
  { name: 'Indigo', color: '#5650C9' },
  { name: 'Purple', color: '#9F4AB1' },
  { name: 'Pink', color: '#F7A6C4' },
  { name: 'Brown', color: '#8D6748' },
  { name: 'Slate', color: '#667085' },
] as const;

const PREFERRED_TEXT_COLORS = ['#FFFFFF', '#17171A'];
const textColorCache = new Map<string, string>();

/** White or near-black if one reaches a contrast of 4.5:1 on `backgroundColor`, otherwise black, which then does. */
export const getTextColor = (backgroundColor: string): string => {
  const textColor =
    textColorCache.get(backgroundColor) ??
    PREFERRED_TEXT_COLORS.find((candidate) => colord(candidate).isReadable(backgroundColor)) ??
    '#000000';
  textColorCache.set(backgroundColor, textColor);
  return textColor;
};

/** The palette name of `color`, or its hex code. */
export const getColorName = (color: string): string => PALETTE.find((entry) => entry.color === color)?.name ?? color;

/** The palette color that the fewest `items` have. Of several, the first. */
export const findLeastUsedColor = (items: { color: string }[]): string => {
  const countUses = (color: string): number => items.filter((item) => item.color === color).length;
  return PALETTE.map(({ color }) => color).reduce((least, color) =>
    countUses(color) < countUses(least) ? color : least,
  );
};

/** The opaque color that `color` gives at `opacity` over `backgroundColor`. */
export const blendColors = (color: string, backgroundColor: string, opacity: number): string => {
  const [top, bottom] = [colord(color).toRgb(), colord(backgroundColor).toRgb()];
  const blendChannel = (channel: 'r' | 'g' | 'b'): number => top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
};
