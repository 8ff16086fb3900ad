import { listOccurrences } from '../../../src/entities/occurrences';
import { formatTimeRange } from '../../../src/entities/worklets/time';
import { readCalendarFile } from '../../../src/formats/calendarImport';
import { buildEvent, buildTimetable } from '../../builders';

/**
 * The lines of "Math" on Monday 1 March 2027, 9:00–10:00. Each of `lines` replaces the default with its name.
 * A name alone removes the default.
 */
export const buildEntry = (...lines) => {
  const getName = (line) => line.split(/[:;]/)[0];
  const defaultLines = ['UID:math', 'SUMMARY:Math', 'DTSTART:20270301T090000', 'DURATION:PT1H'].filter(
    (defaultLine) => !lines.map(getName).includes(getName(defaultLine)),
  );
  return ['BEGIN:VEVENT', ...defaultLines, ...lines.filter((line) => line.includes(':')), 'END:VEVENT'];
};

/** "Art" on each Tuesday from 2 March 2027, which makes a file span more than a week. */
export const ART_ENTRY = buildEntry('UID:art', 'SUMMARY:Art', 'DTSTART:20270302T140000', 'RRULE:FREQ=WEEKLY');

export const buildCalendar = (...lines) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines.flat(), 'END:VCALENDAR', ''].join('\r\n');

/** Reads `text` on 1 February 2027 in New York. */
export const readText = (text, options = {}) =>
  readCalendarFile(text, {
    today: '2027-02-01',
    timeZone: 'America/New_York',
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });

export const readSchedule = async (...lines) => (await readText(buildCalendar(...lines))).schedule;

export const findCandidate = (schedule, title) => schedule.candidates.find((candidate) => candidate.title === title);

/** The timetable with every candidate ticked. */
export const toTimetable = ({ candidates, rotation }) =>
  buildTimetable({
    events: candidates.map(buildEvent),
    rotationWeekCount: rotation?.weekCount ?? 1,
    rotationStartDate: rotation?.startDate ?? null,
  });

const YEAR_RANGE = { firstDate: '2027-01-01', lastDate: '2027-12-31' };

export const listImportedDates = (schedule, title = 'Math') =>
  listOccurrences(toTimetable(schedule), YEAR_RANGE)
    .filter(({ event }) => event.title === title)
    .map(({ date }) => date);

/** Such as "2027-03-01 9:00–10:00". */
export const listImportedTimes = (schedule) =>
  listOccurrences(toTimetable(schedule), YEAR_RANGE)
    .filter(({ event }) => event.title === 'Math')
    .map(({ date, event }) => `${date} ${formatTimeRange(event, true)}`);
