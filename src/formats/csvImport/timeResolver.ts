import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from '../../entities/worklets/time';
import { NOON_MIN, type WrittenRange, type WrittenTime } from './timeParser';

/** On a 12-hour clock without AM or PM, a start from 1:00 up to this time is in the afternoon. */
const EARLIEST_MORNING_MIN = 6 * MINUTES_PER_HOUR;
/** A grid row continues the afternoon of the row above if it then starts at most this much later. */
const MAX_ROW_GAP_MIN = 3 * MINUTES_PER_HOUR;

export const AFTERNOON_NOTICE =
  'Some times have no AM or PM, so ones like 2:00 were read as afternoon. Check early and late events.';

/** `endMin` is before `startMin` if the range passes midnight. */
export type ResolvedRange = Pick<TimeRange, 'startMin'> & { endMin: number | null; assumesAfternoon: boolean };

const isAmbiguous = ({ minute, hasMeridiem }: WrittenTime): boolean =>
  !hasMeridiem && minute >= MINUTES_PER_HOUR && minute < NOON_MIN;

/** Whether the range has a time that only a 24-hour clock shows, such as 0:30 or 14:00. */
export const is24HourRange = ({ start, end }: WrittenRange): boolean =>
  [start, end].some(
    (time) =>
      time && !time.hasMeridiem && (time.minute < MINUTES_PER_HOUR || time.minute >= NOON_MIN + MINUTES_PER_HOUR),
  );

const startsInAfternoon = ({ start, end }: WrittenRange, is24HourFile: boolean, previousStartMin: number): boolean => {
  if (!isAmbiguous(start)) return false;
  const afternoonMin = start.minute + NOON_MIN;
  if (end?.hasMeridiem) return afternoonMin < end.minute;
  if (is24HourFile) return false;
  const continuesAfternoon = previousStartMin >= NOON_MIN && afternoonMin - previousStartMin <= MAX_ROW_GAP_MIN;
  return start.minute < EARLIEST_MORNING_MIN || continuesAfternoon;
};

/** Decides the half of the day for times without AM or PM. `previousStartMin` is that of the grid row above. */
export const resolveRange = (range: WrittenRange, is24HourFile: boolean, previousStartMin = 0): ResolvedRange => {
  const { start, end } = range;
  const isStartShifted = startsInAfternoon(range, is24HourFile, previousStartMin);
  const startMin = start.minute + (isStartShifted ? NOON_MIN : 0);
  if (!end) return { startMin, endMin: null, assumesAfternoon: isStartShifted };

  const isEndShifted = !is24HourFile && isAmbiguous(end) && end.minute < startMin && startMin < end.minute + NOON_MIN;
  const endMin = end.minute + (isEndShifted ? NOON_MIN : 0);
  return {
    startMin,
    endMin: endMin === 0 && startMin > 0 ? MINUTES_PER_DAY : endMin,
    assumesAfternoon: (isStartShifted && !end.hasMeridiem) || isEndShifted,
  };
};
