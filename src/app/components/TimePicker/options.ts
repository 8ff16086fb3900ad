import { formatTime, MINUTES_PER_HOUR, STEP_MINUTES } from '../../../entities/worklets/time';

type Option = { value: number; label: string };

export const END_OF_DAY_HOUR = 24;

const formatHour = (hour: number, hour24: boolean): string => {
  if (hour24) return String(hour);
  // "12 AM" already names hour 0.
  return hour === END_OF_DAY_HOUR ? 'Midnight' : formatTime(hour * MINUTES_PER_HOUR, false).replace(':00', '');
};

export const listHourOptions = (hour24: boolean, includesEndOfDay: boolean): Option[] =>
  Array.from({ length: includesEndOfDay ? END_OF_DAY_HOUR + 1 : END_OF_DAY_HOUR }, (_, hour) => ({
    value: hour,
    label: formatHour(hour, hour24),
  }));

/** Always includes `selectedMinute`, because a picker without its value shows another one. */
export const listMinuteOptions = (hour: number, selectedMinute: number, isExact: boolean): Option[] =>
  Array.from({ length: hour === END_OF_DAY_HOUR ? 1 : MINUTES_PER_HOUR }, (_, minute) => minute)
    .filter((minute) => isExact || minute % STEP_MINUTES === 0 || minute === selectedMinute)
    .map((minute) => ({ value: minute, label: String(minute).padStart(2, '0') }));
