import { type Day, getNextDay } from '../../entities/day';
import { passesMidnight, splitAtMidnight } from '../../entities/eventTiming';
import type { ImportCandidate, ImportedSchedule } from '../../entities/importedSchedule';
import { EVERY_WEEK } from '../../entities/recurrence';
import { MINUTES_PER_DAY, STEP_MINUTES, type TimeRange } from '../../entities/worklets/time';
import { listCandidates } from '../scheduleImport/candidateList';
import { parseEpochDay } from '../scheduleImport/epochDay';
import type { Series } from '../scheduleImport/series';
import { mergeSeries } from '../scheduleImport/seriesMerge';
import { applyTextLimits } from '../scheduleImport/textLimits';
import { scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { toSingleLine } from './rows';
import { type RowProblem, type Table, type TableEntry, toOmission } from './table';

/** An end before the start is on the next day only if the event is then at most this long. */
const MAX_OVERNIGHT_MIN = MINUTES_PER_DAY / 2;

const findTimeProblem = (range: TimeRange): string | null => {
  if (passesMidnight(range) && range.endMin + MINUTES_PER_DAY - range.startMin > MAX_OVERNIGHT_MIN) {
    return 'It ends before it starts';
  }
  return splitAtMidnight(range).some(({ startMin, endMin }) => endMin - startMin < STEP_MINUTES)
    ? 'It’s shorter than 5 minutes'
    : null;
};

const toSeries = (entry: TableEntry, date: string): Series => {
  const { title, location, notes, startMin } = entry;
  const endMin = entry.endMin + (passesMidnight(entry) ? MINUTES_PER_DAY : 0);
  return {
    title,
    location,
    notes,
    startMin,
    endMin,
    days: [parseEpochDay(date)],
    weekInterval: null,
    continuesUntil: null,
  };
};

const listWeeklyCandidates = (entry: TableEntry, day: Day): ImportCandidate[] =>
  splitAtMidnight(entry).map((range, partIndex) => ({
    title: entry.title,
    day: partIndex === 0 ? day : getNextDay(day),
    ...range,
    location: entry.location,
    notes: entry.notes,
    ...EVERY_WEEK,
    isOneOff: false,
  }));

/** Dated rows follow the rules of a calendar's single occurrences. */
function* readDatedSeries(datedSeries: Series[], today: string): Task<Omit<ImportedSchedule, 'suggestedName'>> {
  if (datedSeries.length === 0) return { candidates: [], rotation: null, omissions: [], notices: [] };

  const { seriesList, notices } = yield* scaleProgress(mergeSeries(datedSeries), 0, 0.5);
  const schedule = yield* scaleProgress(listCandidates(seriesList, undefined, parseEpochDay(today)), 0.5, 1);
  return { ...schedule, notices: [...schedule.notices, ...notices] };
}

/** The first row above the header is the suggested name. */
export function* createSchedule(table: Table, today: string): Task<ImportedSchedule> {
  const [titleRow, ...otherLeadingRows] = table.leadingRows;
  const problems: RowProblem[] = [
    ...otherLeadingRows.map((row) => ({ row, reason: 'It’s above the header' })),
    ...table.problems,
  ];
  const weeklyCandidates: ImportCandidate[] = [];
  const datedSeries: Series[] = [];
  for (const [index, entry] of table.entries.entries()) {
    const { row, occurrence } = entry;
    const reason = findTimeProblem(entry);
    if (reason) problems.push({ row, reason });
    else if ('date' in occurrence) datedSeries.push(toSeries(entry, occurrence.date));
    else weeklyCandidates.push(...listWeeklyCandidates(entry, occurrence.day));
    yield index / table.entries.length / 2;
  }

  const dated = yield* scaleProgress(readDatedSeries(datedSeries, today), 0.5, 1);
  // A row with several days has the same problem on each.
  const rowProblems = [...new Map(problems.map((problem) => [problem.row, problem])).values()];
  rowProblems.sort((first, second) => first.row.lineNumber - second.row.lineNumber);
  weeklyCandidates.sort((first, second) => first.day - second.day || first.startMin - second.startMin);

  return applyTextLimits({
    suggestedName: toSingleLine(titleRow?.cells.filter(Boolean).join(', ') ?? '') || null,
    candidates: [...weeklyCandidates, ...dated.candidates],
    rotation: dated.rotation,
    omissions: [...rowProblems.map(toOmission), ...dated.omissions],
    notices: [...table.notices, ...dated.notices],
  });
}
