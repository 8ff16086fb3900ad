import { daysInWeek } from 'date-fns/constants';

import type { Day } from '../../entities/day';
import { getWeekFirstDate, shiftDate } from '../../entities/isoDate';
import type { Timetable } from '../../entities/timetable';
import { getIsoDate, type WallClockTime } from '../../entities/wallClock';
import { createSnapshotTimetable } from './snapshotTimetable';
import type { WidgetSnapshot } from './types';

export type SnapshotSource = Record<keyof WidgetSnapshot['timetableIds'], Timetable | undefined> & {
  firstDate: string;
  hour24: boolean;
};

/** The first day of the previous week, because travel to the west can take the local date back into that week. */
export const getSnapshotFirstDate = (now: WallClockTime, weekStart: Day): string =>
  shiftDate(getWeekFirstDate(getIsoDate(now), weekStart), -daysInWeek);

export const createWidgetSnapshot = ({
  week,
  today,
  lock,
  voice,
  firstDate,
  hour24,
}: SnapshotSource): WidgetSnapshot => ({
  version: 1,
  firstDate,
  timetableIds: { week: week?.id ?? null, today: today?.id ?? null, lock: lock?.id ?? null, voice: voice?.id ?? null },
  timetables: [...new Set([week, today, lock, voice])]
    .filter((timetable) => timetable !== undefined)
    .map((timetable) => createSnapshotTimetable(timetable, firstDate, hour24)),
});
