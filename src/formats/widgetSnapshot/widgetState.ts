// Swift and Kotlin have the same lookup. All three are tested on test/fixtures/widgets/lookupCases.json.
import { daysInWeek } from 'date-fns/constants';

import { getWeeklyTime, toWallClockTime, type WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import type { SnapshotDay, SnapshotEvent, WidgetSnapshot } from './types';

export const NO_TIMETABLE_MESSAGE = 'Choose a timetable in the app';
export const NO_EVENTS_MESSAGE = 'No events today';
const NOTHING_LEFT_MESSAGE = 'Nothing left today';

export type EventRow = { event: SnapshotEvent; detail: string; timeLabel: string; isNow: boolean };
type WeekColumn = { day: SnapshotDay; isToday: boolean };

export type WidgetState = {
  timetableName: string;
  dayName: string;
  weekColumns: WeekColumn[];
  todayMessage: string | null;
  /** The events that have not ended. If there are none, the next event. */
  todayRows: EventRow[];
  nextEvent: EventRow | null;
};

const createRow = (event: SnapshotEvent, minute: number): EventRow =>
  event.startMin <= minute
    ? { event, detail: event.nowDetail, timeLabel: 'Now', isNow: true }
    : { event, detail: event.location, timeLabel: event.startLabel, isNow: false };

const createLaterRow = ({ laterEvent }: SnapshotDay): EventRow | null =>
  laterEvent && {
    event: laterEvent.event,
    detail: laterEvent.event.location,
    timeLabel: laterEvent.timeLabel,
    isNow: false,
  };

/** `null` if the snapshot does not hold this timetable or does not cover the date of `now`. */
export const findWidgetState = (
  snapshot: WidgetSnapshot,
  timetableId: string | null,
  now: WallClockTime,
): WidgetState | null => {
  const timetable = snapshot.timetables.find(({ id }) => id === timetableId);
  const dateIndex = Math.floor((now - toWallClockTime(snapshot.firstDate, 0)) / MINUTES_PER_DAY);
  const findDay = (index: number) => timetable?.days[timetable.dayIndexes[index] ?? -1];
  const today = findDay(dateIndex);
  if (!timetable || !today) return null;

  const weekStartIndex = dateIndex - (dateIndex % daysInWeek);
  const weekColumns = Array.from({ length: daysInWeek }, (_, offset) => weekStartIndex + offset).flatMap((index) => {
    const day = findDay(index);
    return day?.hasColumn ? [{ day, isToday: index === dateIndex }] : [];
  });

  const { minuteOfDay } = getWeeklyTime(now);
  const rows = today.events.filter(({ endMin }) => endMin > minuteOfDay).map((event) => createRow(event, minuteOfDay));
  const nextEvent = rows.find((row) => !row.isNow) ?? createLaterRow(today);
  const state = { timetableName: timetable.name, dayName: today.shortName, weekColumns, nextEvent };

  if (rows.length > 0) return { ...state, todayMessage: null, todayRows: rows };
  const todayMessage = today.events.length > 0 ? NOTHING_LEFT_MESSAGE : NO_EVENTS_MESSAGE;
  return { ...state, todayMessage, todayRows: nextEvent ? [nextEvent] : [] };
};
