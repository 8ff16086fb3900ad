// React Native measures text only after rendering it. These estimates let a block choose its lines beforehand.

/** The advance widths of Pretendard SemiBold from U+0020 to U+007E, in hundredths of an em, rounded up. */
const ASCII_WIDTHS = [
  24, 30, 38, 62, 63, 93, 64, 20, 38, 38, 52, 65, 28, 45, 28, 36, 64, 46, 61, 64, 65, 62, 64, 57, 64, 64, 28, 28, 65,
  65, 65, 52, 88, 70, 64, 72, 70, 59, 57, 73, 72, 26, 54, 65, 55, 88, 72, 75, 62, 75, 63, 63, 64, 71, 70, 98, 67, 68,
  63, 38, 36, 38, 46, 45, 48, 55, 61, 56, 61, 57, 36, 60, 59, 25, 25, 55, 25, 87, 59, 59, 60, 60, 38, 53, 37, 59, 56,
  81, 54, 56, 54, 38, 34, 38, 65,
];
const FIRST_ASCII_CODE_POINT = 0x20;
const OTHER_LETTER_WIDTH = 62;
const WIDE_OTHER_LETTER_WIDTH = 90;
const HANGUL_WIDTH = 95;
const CJK_WIDTH = 100;
const EMOJI_WIDTH = 125;

const CJK_RANGES = '\u2E80-\uD7A3\uF900-\uFAFF\uFF00-\uFF60';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
const HANGUL_PATTERN = /[\uAC00-\uD7A3]/;
/** The blocks of the Basic Multilingual Plane that hold emoji, such as U+26BD SOCCER BALL. */
const SYMBOL_PATTERN = /[\u2300-\u23FF\u2600-\u27BF\u2B00-\u2BFF]/;
/** Punctuation, and the accented Latin and Cyrillic small letters, that are no wider than `OTHER_LETTER_WIDTH`. */
const REGULAR_LETTER_PATTERN = /[·–’à-åç-ÿа-геёз-лн-ух-чьэя]/;
/** The units between which a line can break: a CJK character, or a word up to a hyphen, each with its spaces. */
const WORD_PATTERN = new RegExp(`(?:[${CJK_RANGES}]|[^\\s${CJK_RANGES}-]+-?|-)\\s*`, 'g');

const getCharacterWidth = (character: string, otherLetterWidth: number): number => {
  const asciiWidth = ASCII_WIDTHS[character.charCodeAt(0) - FIRST_ASCII_CODE_POINT];
  if (asciiWidth !== undefined) return asciiWidth;
  if (character.length > 1 || SYMBOL_PATTERN.test(character)) return EMOJI_WIDTH;
  if (REGULAR_LETTER_PATTERN.test(character)) return OTHER_LETTER_WIDTH;
  if (HANGUL_PATTERN.test(character)) return HANGUL_WIDTH;
  return CJK_PATTERN.test(character) ? CJK_WIDTH : otherLetterWidth;
};

export const estimateTextWidth = (text: string, fontSize: number, otherLetterWidth = OTHER_LETTER_WIDTH): number => {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character, otherLetterWidth);
  return (width * fontSize) / 100;
};

/** Takes every letter of unknown width to be wide. For text that must not be cut. */
export const estimateMaxTextWidth = (text: string, fontSize: number): number =>
  estimateTextWidth(text, fontSize, WIDE_OTHER_LETTER_WIDTH);

/**
 * Wraps `text` between words. A word wider than `maxWidth` ends the wrapping: it shares the last line with the rest
 * of the text, for the caller to cut with an ellipsis.
 */
export const wrapText = (text: string, fontSize: number, maxWidth: number): string[] => {
  const isTooWide = (line: string): boolean => estimateTextWidth(line.trimEnd(), fontSize) > maxWidth;
  const lines: string[] = [];
  let line = '';
  for (const word of text.match(WORD_PATTERN) ?? []) {
    if (line !== '' && isTooWide(line + word) && !isTooWide(line)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += word;
  }
  return [...lines, line.trimEnd()];
};
