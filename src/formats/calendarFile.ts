import { type CalendarExportOptions, type ExportedEvent, listExportedEvents } from '../entities/calendarEntry';
import { shiftDate } from '../entities/isoDate';
import type { Timetable } from '../entities/timetable';
import { toWeeklyRule } from '../entities/weeklyRule';
import { formatTime, MINUTES_PER_DAY } from '../entities/worklets/time';
import { loadIcal } from './ical';

/** The JSON form of iCalendar (RFC 7265), which ical.js serializes. */
type Property = [name: string, parameters: object, type: string, value: unknown];
type Component = [name: string, properties: Property[], components: Component[]];

/** Its value is the week count and the first date of a week A: "2/2027-09-06". */
export const ROTATION_PROPERTY = 'x-sketchweek-rotation';

/** A line may have 75 octets, and ical.js does not count the space that begins a continuation line. */
const FOLD_LENGTH = 74;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

/** ical.js escapes "\n", but passes on "\r" and the other control characters, which the format forbids. */
const createText = (name: string, text: string): Property => [
  name,
  {},
  'text',
  text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, ''),
];

/** A time without a zone, so 9:00 is 9:00 on both sides of a daylight saving change. */
const createLocalTime = (name: string, date: string, minute: number): Property => {
  const day = minute === MINUTES_PER_DAY ? shiftDate(date, 1) : date;
  return [name, {}, 'date-time', `${day}T${formatTime(minute % MINUTES_PER_DAY, true).padStart(5, '0')}:00`];
};

const createAlarm = (title: string, offsetMin: number): Component => [
  'valarm',
  [createText('action', 'DISPLAY'), createText('description', title), ['trigger', {}, 'duration', `-PT${offsetMin}M`]],
  [],
];

const createRecurrence = ({ event, dates }: ExportedEvent, rotationWeekCount: number): Property[] => {
  const { weekInterval, occurrenceCount, excludedDates } = toWeeklyRule(dates, event.weeks ? rotationWeekCount : 1);
  return [
    [
      'rrule',
      {},
      'recur',
      { freq: 'WEEKLY', ...(weekInterval > 1 && { interval: weekInterval }), count: occurrenceCount },
    ],
    ...excludedDates.map((date) => createLocalTime('exdate', date, event.startMin)),
  ];
};

const createEvent = ({ event, entry, dates }: ExportedEvent, recurrence: Property[], now: Date): Component => [
  'vevent',
  [
    createText('uid', `${event.id}@sketchweek`),
    ['dtstamp', {}, 'date-time', now.toISOString().replace(/\.\d+/, '')],
    createLocalTime('dtstart', dates[0], entry.startMin),
    createLocalTime('dtend', dates[0], entry.endMin),
    ...recurrence,
    createText('summary', entry.title),
    ...(entry.location ? [createText('location', entry.location)] : []),
    createText('description', entry.notes),
  ],
  entry.alertOffsets.map((offsetMin) => createAlarm(entry.title, offsetMin)),
];

/** The dates alone do not say which week is A, or whether a week without an event is a holiday. */
const createRotation = ({ rotationWeekCount, rotationStartDate }: Timetable): Property[] =>
  rotationWeekCount > 1 ? [[ROTATION_PROPERTY, {}, 'unknown', `${rotationWeekCount}/${rotationStartDate}`]] : [];

/** The text of an iCalendar file with one recurring event for each event that takes place within the dates. */
export const writeCalendarFile = (timetable: Timetable, options: CalendarExportOptions, now: Date): string => {
  const ICAL = loadIcal();
  ICAL.foldLength = FOLD_LENGTH;

  const calendar: Component = [
    'vcalendar',
    [createText('version', '2.0'), createText('prodid', '-//Sketchweek//Sketchweek//EN'), ...createRotation(timetable)],
    listExportedEvents(timetable, options).map((exportedEvent) =>
      createEvent(exportedEvent, createRecurrence(exportedEvent, timetable.rotationWeekCount), now),
    ),
  ];
  return ICAL.stringify(calendar);
};
