export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
/** The resolution of gestures and pickers, and the shortest duration of an event or a period. */
export const STEP_MINUTES = 5;

/** Wall-clock minutes from midnight. `endMin` is exclusive and may be 1440. */
export type TimeRange = { startMin: number; endMin: number };

export const clamp = (value: number, minimum: number, maximum: number): number => {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
};

export const roundToStep = (minute: number): number => {
  'worklet';
  return Math.round(minute / STEP_MINUTES) * STEP_MINUTES;
};

/** Ranges that only touch do not overlap. */
export const hasOverlap = (first: TimeRange, second: TimeRange): boolean => {
  'worklet';
  return first.startMin < second.endMin && second.startMin < first.endMin;
};

/** "9:05" and "24:00", or "9:05 AM" and "12:00 AM". */
export const formatTime = (minute: number, hour24: boolean): string => {
  'worklet';
  const hour = Math.floor(minute / MINUTES_PER_HOUR);
  const minuteText = String(minute % MINUTES_PER_HOUR).padStart(2, '0');
  return hour24 ? `${hour}:${minuteText}` : `${hour % 12 || 12}:${minuteText} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
};

export const formatTimeRange = (range: TimeRange, hour24: boolean): string => {
  'worklet';
  return `${formatTime(range.startMin, hour24)}–${formatTime(range.endMin, hour24)}`;
};

/** "45 min", "1 h" or "1 h 30 min". */
export const formatDuration = (totalMinutes: number): string => {
  'worklet';
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};
