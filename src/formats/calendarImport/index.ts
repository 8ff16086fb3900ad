import type { ScheduleReader, ScheduleReadOptions, ScheduleReadResult } from '../../entities/importedSchedule';
import { getCoverage, listCandidates } from '../scheduleImport/candidateList';
import { parseEpochDay } from '../scheduleImport/epochDay';
import { describeEmptyCalendar } from '../scheduleImport/messages';
import { mergeSeries } from '../scheduleImport/seriesMerge';
import { applyTextLimits } from '../scheduleImport/textLimits';
import { runInTimeSlices, scaleProgress, type Task } from '../scheduleImport/timeSlices';
import { findDeclaredRotation, getCalendarName, listEntries } from './calendarProperties';
import { parseFile } from './components';
import { readEntries } from './entryList';
import { listFileNotices } from './fileNotices';
import { createSchoolClock } from './schoolClock';

const NOT_CALENDAR_MESSAGE = 'It isn’t a calendar file: it has no “BEGIN:VCALENDAR” line.';

function* readSchedule(text: string, { today, timeZone }: ScheduleReadOptions): Task<ScheduleReadResult> {
  const file = yield* scaleProgress(parseFile(text), 0, 0.5);
  const [calendar] = file.calendars;
  if (!calendar) return { status: 'failed', message: NOT_CALENDAR_MESSAGE };

  const todayDay = parseEpochDay(today);
  const clock = createSchoolClock(file.calendars, timeZone);
  const entries = file.calendars.flatMap(listEntries);
  const entryList = yield* scaleProgress(readEntries(entries, clock, todayDay), 0.5, 0.8);
  const merged = yield* scaleProgress(mergeSeries(entryList.seriesList), 0.8, 0.9);
  const candidateList = yield* scaleProgress(
    listCandidates(merged.seriesList, findDeclaredRotation(calendar), getCoverage(merged.seriesList, todayDay)),
    0.9,
    1,
  );

  const omissions = [...entryList.omissions, ...candidateList.omissions];
  if (candidateList.candidates.length === 0) return { status: 'failed', message: describeEmptyCalendar(omissions) };

  const notices = [...candidateList.notices, ...listFileNotices(file, entries, clock), ...merged.notices];
  const suggestedName = getCalendarName(calendar) || null;
  return { status: 'read', schedule: applyTextLimits({ ...candidateList, suggestedName, omissions, notices }) };
}

export const readCalendarFile: ScheduleReader = async (text, options) =>
  (await runInTimeSlices(readSchedule(text, options), options)) ?? { status: 'cancelled' };
