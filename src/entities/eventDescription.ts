import { formatDay } from './day';
import type { TimetableEvent } from './event';
import { isUnassigned } from './periodBinding';
import type { PeriodPlan } from './periodPlan';
import { formatTime } from './worklets/time';

/** For screen readers: "Math, Monday, 9:00 to 10:30, B204". */
export const describeEvent = (event: TimetableEvent, plan: PeriodPlan | null, hour24: boolean): string =>
  [
    event.title,
    formatDay(event.day, 'long'),
    `${formatTime(event.startMin, hour24)} to ${formatTime(event.endMin, hour24)}`,
    event.location,
    isUnassigned(event, plan) ? 'Unassigned period' : '',
  ]
    .filter((part) => part !== '')
    .join(', ');
