import { colord } from 'colord';

import { getBlockColors } from '../../../../src/app/components/WeekGrid/blockColors';
import { themes } from '../../../../src/app/styles/theme';
import { PALETTE } from '../../../../src/entities/color';

it.each(['light', 'dark'])('keeps the text of a dimmed block readable in the %s theme', (colorScheme) => {
  const contrasts = ['#000000', '#FFFFFF', ...PALETTE.map(({ color }) => color)].map((color) => {
    const { fillColor, textColor } = getBlockColors(color, true, themes[colorScheme].colors);
    return colord(textColor).contrast(fillColor);
  });

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
