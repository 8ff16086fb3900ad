import { passesMidnight, splitAtMidnight } from '../../entities/eventTiming';
import type { ImportedRotation, ImportedSchedule } from '../../entities/importedSchedule';
import { MINUTES_PER_DAY, STEP_MINUTES, type TimeRange } from '../../entities/worklets/time';
import { type CandidateList, getCoverage, listCandidates, PASSED_DATES_NOTICE } from '../scheduleImport/candidateList';
import { parseEpochDay } from '../scheduleImport/epochDay';
import type { Series } from '../scheduleImport/series';
import { mergeSeries } from '../scheduleImport/seriesMerge';
import { applyTextLimits } from '../scheduleImport/textLimits';
import { scaleProgress, type Task } from '../scheduleImport/timeSlices';
import type { Questionnaire } from './questions';
import { askRotation, type UserCalendar } from './rotationQuestion';
import { toSingleLine } from './rows';
import { type Table, type TableEntry, toLeadingRowProblem, toOmission, type WeeklyEntry } from './table';
import { applyTitleWeeks } from './titleWeeks';
import { listWeeklyCandidates, mergeRotationWeeks } from './weeklyCandidates';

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

/** Dated rows follow the rules of a calendar's single occurrences. */
function* readDatedSeries(
  datedSeries: Series[],
  rotation: ImportedRotation | null,
  today: string,
  hasWeeklyEvents: boolean,
): Task<CandidateList> {
  if (datedSeries.length === 0) return { candidates: [], rotation: null, omissions: [], notices: [] };

  const { seriesList, notices } = yield* scaleProgress(mergeSeries(datedSeries), 0, 0.5);
  const declaredRotation = rotation ? { ...rotation, startDay: parseEpochDay(rotation.startDate) } : undefined;
  // Beside weekly rows, a few dates are exams or trips, and not a sample week.
  const coverage = hasWeeklyEvents ? 'current' : getCoverage(seriesList, parseEpochDay(today));
  const schedule = yield* scaleProgress(listCandidates(seriesList, declaredRotation, coverage), 0.5, 1);
  return { ...schedule, notices: [...schedule.notices, ...notices] };
}

const hasEnded = ({ occurrence: { lastDate } }: WeeklyEntry, today: string): boolean => !!lastDate && lastDate < today;

const removeCourseDates = (entry: WeeklyEntry): WeeklyEntry => ({
  ...entry,
  occurrence: { ...entry.occurrence, firstDate: null, lastDate: null },
});

/** The first row above the header is the suggested name. It can add a question to `questionnaire`. */
export function* createSchedule(
  table: Table,
  calendar: UserCalendar,
  questionnaire: Questionnaire,
): Task<ImportedSchedule> {
  const { today } = calendar;
  const [titleRow, ...otherLeadingRows] = table.leadingRows;
  const problems = [...otherLeadingRows.map(toLeadingRowProblem), ...table.problems];
  const weeklyEntries: WeeklyEntry[] = [];
  const datedSeries: Series[] = [];
  const entries = table.entries.flatMap(applyTitleWeeks);
  for (const [index, entry] of entries.entries()) {
    const { row, occurrence } = entry;
    const reason = findTimeProblem(entry);
    if (reason) problems.push({ row, reason });
    else if ('date' in occurrence) datedSeries.push(toSeries(entry, occurrence.date));
    else weeklyEntries.push({ ...entry, occurrence });
    yield index / entries.length / 2;
  }

  const haveAllEnded = weeklyEntries.length > 0 && weeklyEntries.every((entry) => hasEnded(entry, today));
  const mergedEntries = mergeRotationWeeks(haveAllEnded ? weeklyEntries.map(removeCourseDates) : weeklyEntries);
  const rotation = askRotation(mergedEntries, calendar, questionnaire);
  const weeklyCandidates = mergedEntries.flatMap((entry) => listWeeklyCandidates(entry, rotation));
  const dated = yield* scaleProgress(readDatedSeries(datedSeries, rotation, today, weeklyEntries.length > 0), 0.5, 1);
  // A row with several days or weeks has the same problem on each.
  const rowProblems = [...new Map(problems.map((problem) => [problem.row, problem])).values()];
  rowProblems.sort((first, second) => first.row.lineNumber - second.row.lineNumber);
  weeklyCandidates.sort((first, second) => first.day - second.day || first.startMin - second.startMin);

  return applyTextLimits({
    suggestedName: toSingleLine(titleRow?.cells.filter(Boolean).join(', ') ?? '') || null,
    candidates: [...weeklyCandidates, ...dated.candidates],
    rotation: rotation ?? dated.rotation,
    omissions: [...rowProblems.map(toOmission), ...dated.omissions],
    notices: [...table.notices, ...(haveAllEnded ? [PASSED_DATES_NOTICE] : []), ...dated.notices],
  });
}
