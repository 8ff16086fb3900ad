import { getTextColor } from '../../entities/color';
import { type Day, formatDay } from '../../entities/day';
import type { TimetableEvent } from '../../entities/event';
import { assignLanes } from '../../entities/overlapLayout';
import { formatTime } from '../../entities/worklets/time';
import { getEndOffset, getOffset, type TimeAxis } from '../../entities/worklets/timeAxis';
import type { SnapshotDay, SnapshotEvent } from './types';

export type DayContent = { day: Day; events: TimetableEvent[] };

/** `axis` has a height of 1. */
type DayOptions = { axis: TimeAxis; columnDays: Day[]; hour24: boolean };

const roundFraction = (fraction: number): number => Math.round(fraction * 10_000) / 10_000;

const createEvents = (events: TimetableEvent[], { axis, hour24 }: DayOptions): SnapshotEvent[] =>
  assignLanes(events).map(({ item, laneIndex, laneSpan, laneCount }) => {
    const { title, location, color, day, startMin, endMin } = item;
    const top = getOffset(axis, day, startMin);
    const endLabel = formatTime(endMin, hour24);
    return {
      title,
      location,
      color,
      textColor: getTextColor(color),
      day,
      startMin,
      endMin,
      startLabel: formatTime(startMin, hour24),
      nowDetail: location ? `${location} · until ${endLabel}` : `Until ${endLabel}`,
      frame: {
        left: roundFraction(laneIndex / laneCount),
        top: roundFraction(top),
        width: roundFraction(laneSpan / laneCount),
        height: roundFraction(getEndOffset(axis, day, endMin) - top),
      },
    };
  });

export const createSnapshotDay = ({ day, events }: DayContent, options: DayOptions): SnapshotDay => ({
  shortName: formatDay(day, 'short'),
  hasColumn: options.columnDays.includes(day),
  events: createEvents(events, options),
});
