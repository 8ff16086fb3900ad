import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import { type ColorToken, themes } from '../../../src/app/styles/theme';

extend([accessibilityPlugin]);

const TEXT_AND_BACKGROUND_PAIRS: [ColorToken, ColorToken][] = [
  ['text', 'background'],
  ['text', 'field'],
  ['secondaryText', 'background'],
  ['secondaryText', 'field'],
  ['secondaryText', 'accentTint'],
  ['accent', 'background'],
  ['accentOnField', 'field'],
  ['onAccent', 'accent'],
  ['inverseAccent', 'text'],
  ['danger', 'background'],
  ['danger', 'field'],
  ['danger', 'dangerTint'],
];

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors }) => {
  it.each(TEXT_AND_BACKGROUND_PAIRS)('gives %s on %s a contrast of at least 4.5:1', (text, background) => {
    expect(colord(colors[text]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
