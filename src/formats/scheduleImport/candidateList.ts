import type { ImportedSchedule, ImportOmission } from '../../entities/importedSchedule';
import { MAX_SKIPPED_DATE_COUNT } from '../../entities/recurrence';
import { EVENT_COUNT_MESSAGE, MAX_EVENT_COUNT } from '../../entities/timetableValidation';
import { STEP_MINUTES } from '../../entities/worklets/time';
import { createCandidate, type DateCoverage, isOneOff } from './candidate';
import { type EpochDay, formatEpochDay } from './epochDay';
import { createListNotices, describeSource } from './messages';
import { fitsInterval, inferRotation, type Rotation } from './rotationFit';
import { getFirstDay, getLastDay, type Series, splitSeriesAtMidnight } from './series';
import { scaleProgress, type Task } from './timeSlices';

export type CandidateList = Omit<ImportedSchedule, 'suggestedName'>;

export const PASSED_DATES_NOTICE =
  'All the dates in this file have passed, so its weekly pattern is imported without them.';

const COVERAGE_NOTICES: Record<DateCoverage, string[]> = {
  current: [],
  passed: [PASSED_DATES_NOTICE],
  singleWeek: ['This file covers one week, so its events repeat every week.'],
};

export const getCoverage = (seriesList: Series[], today: EpochDay): DateCoverage => {
  const firstDay = seriesList.reduce((earliest, series) => Math.min(earliest, getFirstDay(series)), Infinity);
  const lastDay = seriesList.reduce((latest, series) => Math.max(latest, getLastDay(series)), -Infinity);
  if (lastDay - firstDay < 7) return 'singleWeek';
  return lastDay < today ? 'passed' : 'current';
};

/** Decides what stays if there are too many events: weekly ones first, and then those that end last. */
const compareRelevance = (first: Series, second: Series): number =>
  Number(isOneOff(first)) - Number(isOneOff(second)) || getLastDay(second) - getLastDay(first) || 0;

const listNotices = (seriesList: Series[], weekCount: number, coverage: DateCoverage): string[] => {
  const unfittedSeries = seriesList.filter((series) => !isOneOff(series) && !fitsInterval(series, weekCount));
  const intervalNotices =
    coverage === 'passed'
      ? createListNotices(
          'Shown more often than in the file, whose weeks don’t fit the rotation',
          unfittedSeries.map(({ title }) => title),
        )
      : createListNotices(
          'Imported for about two years, because the weeks don’t fit the rotation',
          unfittedSeries.filter(({ continuesUntil }) => continuesUntil !== null).map(({ title }) => title),
        );
  return [...COVERAGE_NOTICES[coverage], ...intervalNotices];
};

/** Without `declaredRotation`, the rotation is inferred from the dates. */
export function* listCandidates(
  seriesList: Series[],
  declaredRotation: Rotation | undefined,
  coverage: DateCoverage,
): Task<CandidateList> {
  const parts = seriesList.flatMap(splitSeriesAtMidnight).sort(compareRelevance);
  const keptParts = parts.slice(0, MAX_EVENT_COUNT);
  const weeklyParts = keptParts.filter((series) => !isOneOff(series));
  const rotation = declaredRotation ?? (yield* scaleProgress(inferRotation(weeklyParts), 0, 0.5));

  const candidates: CandidateList['candidates'] = [];
  const omissions: ImportOmission[] = [];
  for (const [index, series] of parts.entries()) {
    const candidate = index < MAX_EVENT_COUNT ? createCandidate(series, rotation, coverage) : undefined;
    const addOmission = (reason: string) =>
      omissions.push({ source: describeSource(series.title, getFirstDay(series)), reason });

    if (!candidate) addOmission(EVENT_COUNT_MESSAGE);
    else if (candidate.endMin - candidate.startMin < STEP_MINUTES)
      addOmission('Its part on this side of midnight is shorter than 5 minutes');
    else if (candidate.skippedDates.length > MAX_SKIPPED_DATE_COUNT) addOmission('It skips more than 520 weeks');
    else candidates.push(candidate);
    yield 0.5 + index / parts.length / 2;
  }

  const hasRotation = candidates.some(({ weeks }) => weeks !== null);
  return {
    candidates: candidates.sort((first, second) => first.day - second.day || first.startMin - second.startMin),
    rotation: hasRotation ? { weekCount: rotation.weekCount, startDate: formatEpochDay(rotation.startDay) } : null,
    omissions,
    notices: listNotices(weeklyParts, rotation.weekCount, coverage),
  };
}
