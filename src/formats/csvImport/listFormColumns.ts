import { type Column, findNamedColumn, findOnlyColumn, holdsDates, holdsRanges, listNamedColumns } from './columns';
import { findDurationColumn } from './durationColumn';
import type { Questionnaire } from './questions';
import { chooseTimeColumns, type TimeColumns } from './timeColumns';

/** A column is `null` if the file lacks it, or while the question about it has no answer. */
export type ListFormColumns = TimeColumns &
  Record<'day' | 'endDate' | 'duration' | 'title' | 'location' | 'notes', Column | null>;

/** A group such as "M" or a subject such as "SU" looks like a day, so a header that says "Day" is preferred. */
export const listDayColumns = (columns: Column[]): Column[] => {
  const candidates = columns.filter(
    (column) => column.kind === 'day' || column.kind === 'dayTime' || holdsDates(column),
  );
  const namedCandidates = listNamedColumns(candidates, 'day');
  // A "Day" column with nothing readable still counts, so that each row is listed with its reason.
  return [namedCandidates, candidates].find(({ length }) => length > 0) ?? listNamedColumns(columns, 'day');
};

const findDayColumn = (columns: Column[]): Column | undefined => {
  const weekdayColumns = columns.filter(({ kind }) => kind === 'day');
  const dateColumns = columns.filter(holdsDates);
  // Beside a weekday, a first and a last date are those of the course, and a single date is that of the lesson.
  if (weekdayColumns.length > 0 && dateColumns.length !== 1) return findOnlyColumn(weekdayColumns);
  const [firstDateColumn] = dateColumns;
  if (weekdayColumns.length > 0 && firstDateColumn?.roles.some((role) => role !== 'day')) return undefined;
  return (
    findNamedColumn(dateColumns, 'start') ?? findOnlyColumn(dateColumns.filter(({ roles }) => !roles.includes('end')))
  );
};

export const chooseListFormColumns = (columns: Column[], questionnaire: Questionnaire): ListFormColumns => {
  const { askColumn } = questionnaire;
  const dayColumns = listDayColumns(columns);
  const day =
    findOnlyColumn(dayColumns) ??
    findDayColumn(dayColumns) ??
    askColumn('day', 'Which column has the days?', dayColumns);
  const otherDateColumns = columns.filter((column) => column !== day && holdsDates(column));
  const endDate = day && holdsDates(day) ? (findNamedColumn(otherDateColumns, 'end') ?? null) : null;
  const durationColumn = findDurationColumn(columns);
  const { start, end } = chooseTimeColumns(
    columns.filter((column) => column !== durationColumn),
    questionnaire,
  );
  const duration = start && !end && !holdsRanges(start) ? (durationColumn ?? null) : null;

  const textColumns = columns.filter(
    (column) =>
      ![...dayColumns, start, end, durationColumn].includes(column) &&
      (column.kind === 'text' ||
        column.kind === 'number' ||
        column.kind === 'day' ||
        column.roles.includes('location')),
  );
  const namedLocation = findNamedColumn(textColumns, 'location');
  const namedNotes = listNamedColumns(textColumns, 'notes')[0];
  const filledColumns = textColumns.filter((column) => column !== namedLocation && column.sampleCells.length > 0);
  const titleColumns =
    filledColumns.length > 1 ? filledColumns.filter((column) => column !== namedNotes) : filledColumns;
  const title =
    titleColumns.length === 0
      ? null
      : (findNamedColumn(titleColumns, 'title') ??
        findOnlyColumn(titleColumns) ??
        askColumn('title', 'Which column has the titles?', titleColumns));

  const otherColumns = titleColumns.filter((column) => column !== title);
  const namedLocations = listNamedColumns(otherColumns, 'location');
  // Where the headers name the title and no location, the other columns are something else, such as teachers.
  const unnamedColumns = title?.roles.includes('title') ? [] : otherColumns;
  const locationColumns = namedLocations.length > 0 ? namedLocations : unnamedColumns;
  const location =
    namedLocation ??
    (title && locationColumns.length > 0
      ? askColumn('location', 'Which column has the locations?', locationColumns, true)
      : null);

  return {
    day,
    endDate,
    start,
    end,
    duration,
    title,
    location,
    notes: namedNotes === title ? null : (namedNotes ?? null),
  };
};
