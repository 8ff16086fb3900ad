import { eventTimesSchema, hasUniqueIds, type TimetableEvent } from './event';
import { type Timetable, timetableSchema } from './timetable';

export const MAX_EVENT_COUNT = 1000;
export const EVENT_COUNT_MESSAGE = 'A timetable can hold up to 1,000 events';
/** Android's storage cannot read back a row above about 2 MB. */
const MAX_BYTE_COUNT = 1_500_000;

const textEncoder = new TextEncoder();
const countJsonBytes = (value: unknown): number => textEncoder.encode(JSON.stringify(value)).length;

// Events are immutable, so an edit measures only those that it created.
const byteCountCache = new WeakMap<TimetableEvent, number>();

const countEventBytes = (event: TimetableEvent): number => {
  const byteCount = byteCountCache.get(event) ?? countJsonBytes(event);
  byteCountCache.set(event, byteCount);
  return byteCount;
};

/** These are measured at a fixed size, so that the copy of a timetable at the limit is within the limit too. */
const FIELDS_CHANGED_BY_COPYING = { name: '', locked: false, alertsEnabled: false, sortIndex: 0 };

const countTimetableBytes = (timetable: Timetable): number =>
  timetable.events.reduce(
    (total, event) => total + countEventBytes(event) + ','.length,
    countJsonBytes({ ...timetable, ...FIELDS_CHANGED_BY_COPYING, events: [] }),
  );

const isSameExceptTimes = (event: TimetableEvent, other: TimetableEvent): boolean =>
  (Object.keys(event) as (keyof TimetableEvent)[]).every(
    (key) => event[key] === other[key] || key === 'startMin' || key === 'endMin',
  );

/** A period rebuild changes the times of every event. Parsing only those takes a fraction of the time. */
const isKnownValid = (event: TimetableEvent, validEvent: TimetableEvent | undefined): boolean =>
  event === validEvent ||
  (!!validEvent && isSameExceptTimes(validEvent, event) && eventTimesSchema.safeParse(event).success);

/**
 * Why `timetable` cannot be stored, in the user's words, or `null` if it can.
 * `validEvents` were checked before and are not parsed again.
 */
export const findTimetableError = (timetable: Timetable, validEvents: TimetableEvent[] = []): string | null => {
  const { events } = timetable;
  if (events.length > MAX_EVENT_COUNT) return EVENT_COUNT_MESSAGE;
  if (!hasUniqueIds(events)) return 'Two events share an id';

  const validEventById = new Map(validEvents.map((event) => [event.id, event]));
  const uncheckedEvents = events.filter((event) => !isKnownValid(event, validEventById.get(event.id)));
  const [issue] = timetableSchema.safeParse({ ...timetable, events: uncheckedEvents }).error?.issues ?? [];
  if (issue) return issue.message;

  return countTimetableBytes(timetable) > MAX_BYTE_COUNT
    ? 'A timetable can hold up to 1.5 MB. Shorten some notes to make room'
    : null;
};
