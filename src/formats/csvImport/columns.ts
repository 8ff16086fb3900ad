import { hasSameJson } from '../../entities/jsonEquality';
import { rankByFrequency } from '../scheduleImport/frequency';
import { createListNotices } from '../scheduleImport/messages';
import { isDate, removeDate } from './dateParser';
import { createDayParser } from './dayParser';
import { findHeaderRoles, type HeaderRole, isExactHeader } from './headerRoles';
import { getCell, type Row } from './rows';
import { MAX_COLUMN_COUNT, SAMPLE_ROW_COUNT } from './table';
import { isEvidentTime, parseTimes, removeTimes } from './timeParser';

type CellKind = 'day' | 'dayTime' | 'date' | 'dateTime' | 'time' | 'number' | 'text';

export type Column = {
  index: number;
  header: string;
  roles: HeaderRole[];
  /** The first cells that are not empty. */
  sampleCells: string[];
  kind: CellKind;
};

/** A few cells such as "TBA" do not change the kind of a column. */
const MIN_KIND_SHARE = 0.5;

const LEADING_CLOCK_TIME = /^\d{1,2}:\d{2}/;

const hasTimeRole = (roles: HeaderRole[]): boolean =>
  roles.some((role) => role === 'start' || role === 'end' || role === 'time');

const findKind = (cells: string[], roles: HeaderRole[]): CellKind => {
  const parseDays = createDayParser(cells.map(removeTimes));
  const getCellKind = (cell: string): CellKind => {
    if (isDate(cell)) return removeDate(cell) !== '' && parseTimes(cell) ? 'dateTime' : 'date';
    if (parseDays(cell).length > 0) return 'day';
    if (isEvidentTime(cell)) return parseDays(removeTimes(cell)).length > 0 ? 'dayTime' : 'time';
    return /^\d+$/.test(cell) ? 'number' : 'text';
  };

  const kindByCell = new Map([...new Set(cells)].map((cell) => [cell, getCellKind(cell)]));
  const kinds = cells.map((cell) => kindByCell.get(cell) ?? 'text');
  const [usualKind] = rankByFrequency(kinds.filter((other) => other !== 'text'));
  const kind = kinds.find((other) => other === usualKind) ?? 'text';
  const share = kinds.filter((other) => other === kind).length / kinds.length;
  // Under a header such as "Day" or "Start", any share of the cells may be invalid.
  return share >= MIN_KIND_SHARE || roles.includes('day') || hasTimeRole(roles) ? kind : 'text';
};

/** The columns that have a header or content. */
export const listColumns = (header: Row | undefined, bodyRows: Row[]): Column[] => {
  const rows = bodyRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(header?.cells.length ?? 0, ...rows.map(({ cells }) => cells.length)),
  );

  return Array.from({ length: columnCount }, (_, index) => {
    const headerText = header ? getCell(header, { index }) : '';
    const roles = findHeaderRoles(headerText);
    const sampleCells = rows.map((row) => getCell(row, { index })).filter(Boolean);
    return { index, header: headerText, roles, sampleCells, kind: findKind(sampleCells, roles) };
  }).filter((column) => column.header !== '' || column.sampleCells.length > 0);
};

/** Grids that stand side by side each have a copy of the times. */
export const removeRepeatedColumns = (columns: Column[]): Column[] =>
  columns.filter(
    (column) =>
      columns.find((other) => other.header === column.header && hasSameJson(other.sampleCells, column.sampleCells)) ===
      column,
  );

export const holdsWeekdays = ({ kind }: Column): boolean => kind === 'day' || kind === 'dayTime';

export const holdsDates = ({ kind }: Column): boolean => kind === 'date' || kind === 'dateTime';

export const holdsRanges = ({ sampleCells }: Column): boolean =>
  sampleCells.filter((cell) => parseTimes(cell)?.end).length > sampleCells.length / 2;

/** Plain numbers are hours only under a header that says so, and a room (1030) or a duration (1:30) is no time. */
export const holdsTimes = (column: Column): boolean => {
  const { kind, roles } = column;
  const hasTimeHeader = hasTimeRole(roles);
  if (roles.includes('duration') && !holdsRanges(column)) return false;
  if (kind === 'number') return hasTimeHeader;
  const hasTimeCells = kind === 'time' || kind === 'dayTime' || kind === 'dateTime';
  // The corner of a grid can say "Lesson" or "Class 7B".
  const isGridCorner =
    column.index === 0 && roles.includes('title') && LEADING_CLOCK_TIME.test(column.sampleCells[0] ?? '');
  return hasTimeCells && (hasTimeHeader || isGridCorner || roles.length === 0 || roles.includes('day'));
};

export const listUnusedColumnNotices = (
  columns: Column[],
  usedColumns: (Column | null)[],
  isTransposed = false,
): string[] =>
  createListNotices(
    `${isTransposed ? 'Rows' : 'Columns'} that aren’t imported`,
    columns
      .filter((column) => !usedColumns.includes(column) && column.sampleCells.length > 0)
      .map(({ header, index }) => header || `Column ${index + 1}`),
  );

export const findOnlyColumn = (columns: Column[]): Column | undefined =>
  columns.length === 1 ? columns[0] : undefined;

export const listNamedColumns = (columns: Column[], role: HeaderRole): Column[] =>
  columns.filter(({ roles }) => roles.includes(role));

/** The column that alone has `role` in its header, or alone has it as its whole header. */
export const findNamedColumn = (columns: Column[], role: HeaderRole): Column | undefined =>
  findOnlyColumn(listNamedColumns(columns, role)) ??
  findOnlyColumn(columns.filter(({ header }) => isExactHeader(header, role)));
