import { isDate } from './dateParser';
import { createDayParser } from './dayParser';
import { parseWindow, WINDOW_LENGTH } from './rows';
import { isEvidentTime } from './timeParser';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 40;

/**
 * The delimiter that separates the most days and times. Papa Parse's own guess compares the lengths of the first rows,
 * which a title above the header, or commas in the cells, mislead.
 */
export const findDelimiter = (text: string): string => {
  const lines = text.slice(0, WINDOW_LENGTH).split('\n').filter(Boolean).slice(0, SAMPLE_LINE_COUNT);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = lines.flatMap((line) => parseWindow(`${line}\n`, delimiter));
    const cells = rows.flatMap((row) => (row.cells.length > 1 ? row.cells : []));
    const parseDays = createDayParser(cells);
    return cells.filter((cell) => isEvidentTime(cell) || isDate(cell) || parseDays(cell).length > 0).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
};
