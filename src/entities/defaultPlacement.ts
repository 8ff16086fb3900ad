import { type Day, sortDays } from './day';
import type { Placement } from './event';
import { listPeriodsOnDay } from './periodPlan';
import { getVisibleRange, isPeriodDisplay, type Timetable } from './timetable';
import { createTimePlacement } from './worklets/placement';
import { hasOverlap, MINUTES_PER_HOUR, type TimeRange } from './worklets/time';

const listVisibleHours = ({ rangeStartMin, rangeEndMin }: Timetable): TimeRange[] =>
  Array.from({ length: Math.floor((rangeEndMin - rangeStartMin) / MINUTES_PER_HOUR) }, (_, index) => ({
    startMin: rangeStartMin + index * MINUTES_PER_HOUR,
    endMin: rangeStartMin + (index + 1) * MINUTES_PER_HOUR,
  }));

/** Where "Add" puts a new event: the first free hour or period of today, or of the next visible day. */
export const getDefaultPlacement = (timetable: Timetable, today: Day): Placement => {
  const day = sortDays(timetable.days, today)[0] ?? today;
  const periods = timetable.periodPlan ? listPeriodsOnDay(timetable.periodPlan, day) : [];
  const slots = isPeriodDisplay(timetable) ? periods : listVisibleHours(timetable);
  const freeSlot = slots.find(
    (slot) => !timetable.events.some((event) => event.day === day && hasOverlap(event, slot)),
  );
  return createTimePlacement(day, freeSlot ?? slots[0] ?? getVisibleRange(timetable), periods);
};
