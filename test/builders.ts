import type { Alert } from '../src/entities/alert';
import { ALL_DAYS } from '../src/entities/day';
import type { TimetableEvent } from '../src/entities/event';
import { type EventDraft, toDraft } from '../src/entities/eventDraft';
import type { EventTiming } from '../src/entities/eventTiming';
import { findBoundTimes } from '../src/entities/periodBinding';
import { listPeriodsOnDay, type PeriodPlan } from '../src/entities/periodPlan';
import { DEFAULT_PERIOD_PLAN } from '../src/entities/periodPlanEdits';
import type { Preset } from '../src/entities/preset';
import { EVERY_WEEK } from '../src/entities/recurrence';
import { NO_SCHOOL_YEAR } from '../src/entities/schoolYear';
import { DEFAULT_SETTINGS, type Settings } from '../src/entities/settings';
import type { Timetable } from '../src/entities/timetable';
import type { ZoomRange } from '../src/entities/zoomRange';
import { encodeRecord } from '../src/repositories/recordFormat';
import { getTimetableKey, PRESETS_RECORD, SETTINGS_RECORD } from '../src/repositories/recordTypes';

const CREATED_AT = '2027-01-04T08:00:00.000Z';
let nextId = 1;

/** "9:30" gives 570. */
export const parseTime = (time: string) => {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
};

/** "9:00-10:30" gives `{ startMin: 540, endMin: 630 }`. */
export const parseRange = (range: string) => {
  const [start, end] = range.split('-');
  return { startMin: parseTime(start), endMin: parseTime(end) };
};

/** "Math" in blue, Monday 9:00–10:00. */
export const buildEvent = (overrides: Partial<TimetableEvent> = {}): TimetableEvent => ({
  id: `event-${nextId++}`,
  title: 'Math',
  color: '#1B74CF',
  day: 1,
  ...parseRange('9:00-10:00'),
  startPeriod: null,
  endPeriod: null,
  location: '',
  notes: '',
  alerts: [],
  ...EVERY_WEEK,
  createdAt: CREATED_AT,
  ...overrides,
});

/** Alert 1, 10 minutes before, with the Chime sound. */
export const buildAlert = (overrides: Partial<Alert> = {}): Alert => ({
  slot: 1,
  offsetMin: 10,
  soundId: 'chime',
  ...overrides,
});

/** Six periods of 45 minutes from 8:00, with 10-minute breaks and a 40-minute lunch after the third. */
export const buildPeriodPlan = (overrides: Partial<PeriodPlan> = {}): PeriodPlan => ({
  ...DEFAULT_PERIOD_PLAN,
  ...overrides,
});

/** An event bound to periods of `plan`. */
export const buildLesson = (
  startPeriod: number,
  endPeriod: number,
  overrides: Partial<TimetableEvent> = {},
  plan = buildPeriodPlan(),
) =>
  buildEvent({
    startPeriod,
    endPeriod,
    ...findBoundTimes({ startPeriod, endPeriod }, listPeriodsOnDay(plan, overrides.day ?? 1)),
    ...overrides,
  });

/** An empty clock timetable, Monday to Friday, 8:00–18:00. */
export const buildTimetable = (overrides: Partial<Timetable> = {}): Timetable => ({
  id: `timetable-${nextId++}`,
  name: 'Spring semester',
  days: [1, 2, 3, 4, 5],
  rangeStartMin: parseTime('8:00'),
  rangeEndMin: parseTime('18:00'),
  periodPlan: null,
  events: [],
  ...NO_SCHOOL_YEAR,
  zoomRanges: [],
  showPeriods: false,
  locked: false,
  alertsEnabled: true,
  sortIndex: 0,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...overrides,
});

export const buildPeriodTimetable = (overrides: Partial<Timetable> = {}) =>
  buildTimetable({ name: 'Year 9', periodPlan: buildPeriodPlan(), showPeriods: true, ...overrides });

export const buildPreset = (overrides: Partial<Preset> = {}): Preset => ({
  id: `preset-${nextId++}`,
  title: 'Math',
  color: '#1B74CF',
  lastUsed: CREATED_AT,
  ...overrides,
});

export type StoredData = { timetables?: Timetable[]; presets?: Preset[]; settings?: Partial<Settings> };

/** The key-value items of a device that holds this data, with the first timetable as the last opened one. */
export const buildStoredItems = ({ timetables = [], presets = [], settings }: StoredData): Record<string, string> => ({
  [SETTINGS_RECORD.key]: encodeRecord({
    ...DEFAULT_SETTINGS,
    lastOpenedTimetableId: timetables[0]?.id ?? null,
    ...settings,
  }),
  [PRESETS_RECORD.key]: encodeRecord(presets),
  ...Object.fromEntries(timetables.map((timetable) => [getTimetableKey(timetable.id), encodeRecord(timetable)])),
});

/** The editor's values for `buildEvent()`. */
export const buildDraft = (overrides: Partial<EventDraft> = {}): EventDraft => ({
  ...toDraft(buildEvent()),
  ...overrides,
});

/** Clock times from a range such as "22:00-6:00". */
export const buildTiming = (range: string, overrides: Partial<EventTiming> = {}): EventTiming => ({
  ...buildDraft().timing,
  ...parseRange(range),
  ...overrides,
});

export const buildZoomRange = (range: string, scale = 2): ZoomRange => ({ ...parseRange(range), scale });

/** Events of 15 minutes with distinct titles, spread over the whole week. */
export const buildManyEvents = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const startMin = (index * 25) % 1400;
    return buildEvent({ title: `Appointment ${index}`, day: ALL_DAYS[index % 7], startMin, endMin: startMin + 15 });
  });
