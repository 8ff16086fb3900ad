// Swift and Kotlin have the same lookup. All three are tested on test/fixtures/widgets/lookupCases.json.
import { daysInWeek } from 'date-fns/constants';

import { getWeeklyTime, toWallClockTime, type WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import type { DateLabels, SnapshotDay, SnapshotEvent, SnapshotTimetable, WidgetSnapshot } from './types';

export const NO_TIMETABLE_MESSAGE = 'Choose a timetable in the app';
const NO_EVENTS_MESSAGE = 'No events today';
const NOTHING_LEFT_MESSAGE = 'Nothing left today';

export type EventRow = { event: SnapshotEvent; detail: string; timeLabel: string; isNow: boolean };
type WeekColumn = { day: SnapshotDay; isToday: boolean };

export type WidgetState = {
  timetableName: string;
  weekCaption: string;
  notice: string | null;
  /** What a widget shows if it has no event to show. */
  emptyMessage: string;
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

const createLaterRow = ({ days }: SnapshotTimetable, { laterEvent }: DateLabels): EventRow | null => {
  const event = laterEvent && days[laterEvent.dayIndex]?.events[0];
  return event ? { event, detail: event.location, timeLabel: laterEvent.timeLabel, isNow: false } : null;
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
  const labels = timetable?.labels[timetable.labelIndexes[dateIndex] ?? -1];
  if (!timetable || !today || !labels) return null;

  const weekStartIndex = dateIndex - (dateIndex % daysInWeek);
  const weekColumns = Array.from({ length: daysInWeek }, (_, offset) => weekStartIndex + offset).flatMap((index) => {
    const day = findDay(index);
    return day?.hasColumn ? [{ day, isToday: index === dateIndex }] : [];
  });

  const { minuteOfDay } = getWeeklyTime(now);
  const rows = today.events.filter(({ endMin }) => endMin > minuteOfDay).map((event) => createRow(event, minuteOfDay));
  const nextEvent = rows.find((row) => !row.isNow) ?? createLaterRow(timetable, labels);
  const { weekCaption, notice } = labels;
  const emptyMessage = notice ?? NO_EVENTS_MESSAGE;
  const state = { timetableName: timetable.name, weekCaption, notice, emptyMessage, weekColumns, nextEvent };

  if (rows.length > 0) return { ...state, todayMessage: null, todayRows: rows };
  const todayMessage = today.events.length > 0 ? NOTHING_LEFT_MESSAGE : emptyMessage;
  return { ...state, todayMessage, todayRows: nextEvent ? [nextEvent] : [] };
};
