import { blendColors, getTextColor } from '../../../entities/color';
import type { Theme } from '../../styles/theme';

// Together, these keep a contrast of 4.5:1 for any event color.
const DIMMED_FILL_OPACITY = 0.18;
const DIMMED_TEXT_OPACITY = 0.76;

export const getBlockColors = (
  color: string,
  isDimmed: boolean,
  { background, text }: Theme['colors'],
): { fillColor: string; textColor: string } =>
  isDimmed
    ? {
        fillColor: blendColors(color, background, DIMMED_FILL_OPACITY),
        textColor: blendColors(text, background, DIMMED_TEXT_OPACITY),
      }
    : { fillColor: color, textColor: getTextColor(color) };
