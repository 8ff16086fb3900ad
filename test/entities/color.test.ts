import { colord } from 'colord';
import fc from 'fast-check';

import { colorSchema, getTextColor } from '../../src/entities/color';

it('chooses text with a contrast of 4.5:1 on any color', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const color = `#${value.toString(16).padStart(6, '0')}`;

      expect(colord(getTextColor(color)).contrast(color)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

it('chooses black where neither white nor near-black is readable', () => {
  expect(getTextColor('#797979')).toBe('#000000');
});

it('stores a color in upper case', () => {
  expect(colorSchema.parse('#1b74cf')).toBe('#1B74CF');
});
