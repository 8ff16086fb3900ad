import { formatDay } from './day';
import type { TimetableEvent } from './event';
import { isUnassigned } from './periodBinding';
import type { PeriodPlan } from './periodPlan';
import { formatTime } from './worklets/time';

/** For screen readers: "Math, Monday, 9:00 to 10:30, B204". */
export const describeEvent = (event: TimetableEvent, plan: PeriodPlan | null, hour24: boolean): string => {
  const times = `${formatTime(event.startMin, hour24)} to ${formatTime(event.endMin, hour24)}`;
  const location = event.location && `, ${event.location}`;
  const flag = isUnassigned(event, plan) ? ', Unassigned period' : '';
  return `${event.title}, ${formatDay(event.day, 'long')}, ${times}${location}${flag}`;
};
