import { daysInWeek } from 'date-fns/constants';

import { createTimeAxis } from '../../entities/axisLayout';
import { shiftDate } from '../../entities/isoDate';
import { MAX_ROTATION_WEEK_COUNT } from '../../entities/recurrence';
import type { Timetable } from '../../entities/timetable';
import { expandToAllEvents } from '../../entities/visibleEvents';
import { listWeekLabels } from './dateLabels';
import { indexDays } from './dayIndex';
import { createSnapshotDay } from './snapshotDay';
import type { DateLabels, SnapshotTimetable } from './types';

/** The previous week, the current week and a year. */
const WEEK_COUNT = 55;
/** The weeks after the index give its last dates a later event. */
const SEARCHED_WEEK_COUNT = WEEK_COUNT + MAX_ROTATION_WEEK_COUNT;

const indexLabels = (labelsByDate: DateLabels[]): Pick<SnapshotTimetable, 'labels' | 'labelIndexes'> => {
  const entries = labelsByDate.map((labels) => [JSON.stringify(labels), labels] as const);
  const labelsByKey = new Map(entries);
  const distinctKeys = [...labelsByKey.keys()];
  return {
    labels: [...labelsByKey.values()],
    labelIndexes: entries.map(([key]) => distinctKeys.indexOf(key)),
  };
};

export const createSnapshotTimetable = (
  timetable: Timetable,
  firstDate: string,
  hour24: boolean,
): SnapshotTimetable => {
  const lastDate = shiftDate(firstDate, SEARCHED_WEEK_COUNT * daysInWeek - 1);
  const { contents, dates } = indexDays(timetable, { firstDate, lastDate });
  const labelsByWeek = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listWeekLabels(timetable, dates.slice(weekIndex * daysInWeek), hour24),
  );

  // A widget has no banner for events outside the view, so its grid includes all of them.
  const expanded = expandToAllEvents(timetable);
  const options = { axis: createTimeAxis(expanded, 1), columnDays: expanded.days, hour24 };
  return {
    id: timetable.id,
    name: timetable.name,
    locked: timetable.locked,
    days: contents.map((content) => createSnapshotDay(content, options)),
    dayIndexes: dates.slice(0, WEEK_COUNT * daysInWeek).map(({ dayIndex }) => dayIndex),
    ...indexLabels(labelsByWeek.flat()),
  };
};
