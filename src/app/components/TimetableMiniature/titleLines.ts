import { estimateTextWidth, wrapText } from '../WeekGrid/textMetrics';

/** A title cut shorter than this is not recognizable. */
const MIN_CHARACTER_COUNT = 4;

/** A flag, or a code point with the variation selectors, skin tones and joined code points that follow it. */
const CHARACTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

const truncateLine = (line: string, fontSize: number, maxWidth: number, minCharacterCount: number): string | null => {
  if (estimateTextWidth(line, fontSize) <= maxWidth) return line;

  const characters = line.match(CHARACTER_PATTERN) ?? [];
  for (let count = characters.length; count >= minCharacterCount; count--) {
    const truncatedLine = `${characters.slice(0, count).join('').trimEnd()}…`;
    if (estimateTextWidth(truncatedLine, fontSize) <= maxWidth) return truncatedLine;
  }
  return null;
};

/** SVG text neither wraps nor truncates. Gives no lines if too little of `title` fits. */
export const listTitleLines = (title: string, fontSize: number, maxWidth: number, maxLineCount: number): string[] => {
  if (maxLineCount < 1) return [];

  const lines = wrapText(title, fontSize, maxWidth);
  const lastIndex = Math.min(lines.length, maxLineCount) - 1;
  const minCharacterCount = lastIndex === 0 ? MIN_CHARACTER_COUNT : 0;
  const lastLine = truncateLine(lines.slice(lastIndex).join(' '), fontSize, maxWidth, minCharacterCount);
  return lastLine === null ? [] : [...lines.slice(0, lastIndex), lastLine];
};
