import {
  type Column,
  findNamedColumn,
  findOnlyColumn,
  holdsDates,
  holdsRanges,
  holdsWeekdays,
  listNamedColumns,
} from './columns';
import {
  canHoldCourseDates,
  chooseCourseDateColumns,
  type CourseDateColumns,
  holdsDateRanges,
  NO_COURSE_DATE_COLUMNS,
} from './courseDateColumns';
import { findDurationColumn } from './durationColumn';
import { isExactHeader } from './headerRoles';
import type { Questionnaire } from './questions';
import { chooseTextColumns, type TextColumns } from './textColumns';
import { chooseTimeColumns, type TimeColumns } from './timeColumns';
import { findWeekColumn } from './weekColumn';

/** A column is `null` if the file lacks it, or while the question about it has no answer. */
export type ListFormColumns = TimeColumns &
  CourseDateColumns &
  TextColumns &
  Record<'day' | 'week' | 'endDate' | 'duration', Column | null>;

const holdsLessonDates = (column: Column): boolean =>
  holdsDates(column) && isExactHeader(column.header, 'day') && !holdsDateRanges(column);

/** A row whose last date differs from its first describes a course, where a calendar app's row repeats its date. */
const spansCourses = (columns: Column[]): boolean => {
  const [firstDates, lastDates] = (['start', 'end'] as const).map(
    (role) => findNamedColumn(columns.filter(holdsDates), role)?.sampleCells,
  );
  const differingDates = lastDates?.filter((cell) => !firstDates?.includes(cell)) ?? [];
  const hasCourseRanges = columns.some(holdsDateRanges) && !columns.some(holdsLessonDates);
  return hasCourseRanges || differingDates.length > (lastDates?.length ?? 0) / 2;
};

/** A group such as "M" or a subject such as "SU" looks like a day, so a header that says "Day" is preferred. */
export const listDayColumns = (columns: Column[]): Column[] => {
  const hasCourses = columns.some(holdsWeekdays) && spansCourses(columns);
  const candidates = columns.filter((column) => holdsWeekdays(column) || (holdsDates(column) && !hasCourses));
  const namedCandidates = listNamedColumns(candidates, 'day');
  // A "Day" column with nothing readable still counts, so that each row is listed with its reason.
  return [namedCandidates, candidates].find(({ length }) => length > 0) ?? listNamedColumns(columns, 'day');
};

const findDayColumn = (columns: Column[]): Column | undefined => {
  const weekdayColumns = columns.filter(holdsWeekdays);
  const dateColumns = columns.filter(holdsDates);
  // Beside a weekday, a first and a last date are those of the course, and a single date is that of the lesson.
  if (weekdayColumns.length > 0 && dateColumns.length !== 1) return findOnlyColumn(weekdayColumns);
  // "Exam date" or "Start date" is not necessarily the lesson's.
  const dateHeader = dateColumns[0]?.header ?? '';
  if (weekdayColumns.length > 0 && dateHeader !== '' && !isExactHeader(dateHeader, 'day')) return undefined;
  return (
    findNamedColumn(dateColumns, 'start') ?? findOnlyColumn(dateColumns.filter(({ roles }) => !roles.includes('end')))
  );
};

export const chooseListFormColumns = (allColumns: Column[], questionnaire: Questionnaire): ListFormColumns => {
  const { askColumn } = questionnaire;
  const dayColumns = listDayColumns(allColumns);
  const day =
    findOnlyColumn(dayColumns) ??
    findDayColumn(dayColumns) ??
    askColumn('day', 'Which column has the days?', dayColumns);
  const isWeekly = day !== null && holdsWeekdays(day);
  const week = findWeekColumn(allColumns);
  const courseDates = isWeekly ? chooseCourseDateColumns(allColumns, questionnaire) : NO_COURSE_DATE_COLUMNS;
  const columns = allColumns.filter((column) => column !== week && !(isWeekly && canHoldCourseDates(column)));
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
  return { day, week, ...courseDates, endDate, start, end, duration, ...chooseTextColumns(textColumns, questionnaire) };
};
