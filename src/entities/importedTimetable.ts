import { PALETTE } from './color';
import { ALL_DAYS } from './day';
import { normalizeTitle, type TimetableEvent } from './event';
import type { ImportCandidate, ImportedRotation } from './importedSchedule';
import { getEnclosingHours } from './minute';
import { NO_SCHOOL_YEAR } from './schoolYear';
import type { Timetable, TimetableDetails } from './timetable';
import { DEFAULT_TIMETABLE_DETAILS } from './timetableDetails';
import { MAX_EVENT_COUNT } from './timetableValidation';

/** A candidate as the event that it would become. `id` is unique only within the preview. */
export type OfferedEvent = { event: TimetableEvent; isOneOff: boolean };

/** Weekly events come first, and so get distinct colors before the palette repeats. One title has one color. */
export const listOfferedEvents = (candidates: ImportCandidate[], createdAt: string): OfferedEvent[] => {
  const colorByTitle = new Map<string, string>();
  const getColor = (title: string): string => {
    const key = normalizeTitle(title);
    const color = colorByTitle.get(key) ?? (PALETTE[colorByTitle.size % PALETTE.length] ?? PALETTE[0]).color;
    colorByTitle.set(key, color);
    return color;
  };

  const sortedCandidates = [false, true].flatMap((isOneOff) =>
    candidates.filter((other) => other.isOneOff === isOneOff),
  );
  return sortedCandidates.map(({ isOneOff, ...fields }, index) => ({
    isOneOff,
    event: {
      ...fields,
      id: String(index),
      color: getColor(fields.title),
      startPeriod: null,
      endPeriod: null,
      alerts: [],
      createdAt,
    },
  }));
};

/** Why `eventCount` ticked events cannot be imported, in the user's words, or `null` if they can. */
export const findSelectionError = (eventCount: number): string | null => {
  if (eventCount === 0) return 'Tick at least one event to import.';
  const surplusCount = eventCount - MAX_EVENT_COUNT;
  return surplusCount > 0
    ? `A timetable can hold up to 1,000 events. Untick at least ${surplusCount.toLocaleString('en-US')}.`
    : null;
};

/** The days that have an event, the free weekdays between them, and the enclosing whole hours. */
const fitDetails = (events: TimetableEvent[]): TimetableDetails => {
  if (events.length === 0) return DEFAULT_TIMETABLE_DETAILS;

  const usedDays = ALL_DAYS.filter((day) => events.some((event) => event.day === day));
  const weekdays = usedDays.filter((day) => DEFAULT_TIMETABLE_DETAILS.days.includes(day));
  const days = ALL_DAYS.filter(
    (day) => usedDays.includes(day) || (day > Math.min(...weekdays) && day < Math.max(...weekdays)),
  );
  const { startMin, endMin } = getEnclosingHours(events);
  return { ...DEFAULT_TIMETABLE_DETAILS, days, rangeStartMin: startMin, rangeEndMin: endMin };
};

/** The unnamed timetable that the preview shows. It has a rotation only if one of `events` needs it. */
export const createImportedTimetable = (
  events: TimetableEvent[],
  rotation: ImportedRotation | null,
  createdAt: string,
): Timetable => ({
  ...fitDetails(events),
  ...NO_SCHOOL_YEAR,
  ...(rotation &&
    events.some(({ weeks }) => weeks) && {
      rotationWeekCount: rotation.weekCount,
      rotationStartDate: rotation.startDate,
    }),
  id: 'preview',
  periodPlan: null,
  events,
  zoomRanges: [],
  showPeriods: false,
  locked: false,
  alertsEnabled: true,
  sortIndex: 0,
  createdAt,
  updatedAt: createdAt,
});
