import type { Task } from '../scheduleImport/timeSlices';

/** Papa Parse gets this much text at a time, so it is also the longest row. */
export const WINDOW_LENGTH = 16_000;
/** Each damaged row costs the parsing of a whole window. */
const MAX_DAMAGED_ROW_COUNT = 500;

/** `cells` are trimmed, without the empty ones at the end. A damaged row has none. */
export type Row = {
  lineNumber: number;
  cells: string[];
  isDamaged: boolean;
  /** Set in a transposed grid, where the row is the file's column number `lineNumber`. */
  isColumn?: boolean;
};

/** What the user calls the rows and the columns that the reader sees. */
export type AxisNames = { rowName: string; columnName: string };

export const getAxisNames = (row: Row | undefined): AxisNames =>
  row?.isColumn ? { rowName: 'column', columnName: 'row' } : { rowName: 'row', columnName: 'column' };

type ParsedRow = { cells: string[]; text: string };

/** The rows at the start of `window`, up to the first that has a quoting error or may continue after it. */
export const parseWindow = (window: string, delimiter: string): ParsedRow[] => {
  // Required here so that the library is not evaluated at start-up.
  const Papa: typeof import('papaparse') = require('papaparse');
  const rows: ParsedRow[] = [];
  let startIndex = 0;
  Papa.parse<string[]>(window, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      const text = window.slice(startIndex, meta.cursor);
      if (errors.length > 0 || !text.endsWith('\n')) return parser.abort();
      rows.push({ cells: data.map((cell) => cell.trim()), text });
      startIndex = meta.cursor;
    },
  });
  return rows;
};

/** One kind of line ending, also after the last row, and no byte order marks or zero-width spaces. */
export const normalizeText = (text: string): string =>
  `${text.replace(/[\uFEFF\u200B]/g, '').replace(/\r\n?/g, '\n')}\n`;

/**
 * The rows of a normalized `text` that are not empty, or `null` if too many are damaged. A quoting error damages only
 * the line where its row starts.
 */
export function* parseRows(text: string, delimiter: string): Task<Row[] | null> {
  const rows: Row[] = [];
  let offset = 0;
  let damagedRowCount = 0;
  let lineNumber = 1;
  while (offset < text.length) {
    const parsedRows = parseWindow(text.slice(offset, offset + WINDOW_LENGTH), delimiter);
    if (parsedRows.length === 0) {
      if (++damagedRowCount > MAX_DAMAGED_ROW_COUNT) return null;
      rows.push({ lineNumber: lineNumber++, cells: [], isDamaged: true });
      offset = text.indexOf('\n', offset) + 1;
    }
    for (const { cells, text: rowText } of parsedRows) {
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0) rows.push({ lineNumber, cells, isDamaged: false });
      lineNumber += rowText.split('\n').length - 1;
      offset += rowText.length;
    }
    yield offset / text.length;
  }
  return rows;
}

export const getCell = ({ cells }: Row, column: { index: number } | null): string =>
  (column && cells[column.index]) ?? '';

export const toSingleLine = (text: string): string => text.replace(/\s+/g, ' ');
