import type { WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY } from '../../entities/worklets/time';
import { type EpochDay, getEpochDay, getModulo, listWeeklyDays } from '../scheduleImport/epochDay';
import type { Series } from '../scheduleImport/series';
import type { DateTime } from './dateTime';
import { LATEST_TIME } from './entryTimes';
import type { RepeatRule } from './repeatRule';
import type { SchoolClock } from './schoolClock';

export type SeriesDates = Pick<Series, 'days' | 'weekInterval' | 'continuesUntil'>;

/** In the zone of `start`. An UNTIL without a time includes its whole day. */
const getUntilTime = ({ until }: RepeatRule, start: DateTime, clock: SchoolClock): WallClockTime => {
  if (!until || until.time > LATEST_TIME) return Infinity;
  return until.isDate ? until.time + MINUTES_PER_DAY - 1 : clock.convertTime(until, start.zoneName);
};

/** The school's dates for each weekday of `rule`, listed up to `horizonDay`. A list can be empty. */
export const expandRule = (
  rule: RepeatRule,
  start: DateTime,
  clock: SchoolClock,
  horizonDay: EpochDay,
): SeriesDates[] => {
  const { firstDays, weekInterval, count } = rule;
  const untilDay = getEpochDay(getUntilTime(rule, start, clock) - getModulo(start.time, MINUTES_PER_DAY));
  // The rule's weekdays are those of its own zone, where the date can differ from the school's.
  const dayOffset = getEpochDay(clock.convertTime(start, null)) - getEpochDay(start.time);
  const dayInterval = weekInterval * 7;

  return firstDays.map((firstDay, index) => {
    const repeatCount = Math.min(
      Math.floor((count - 1 - index) / firstDays.length),
      Math.floor((untilDay - firstDay) / dayInterval),
    );
    const lastDay = firstDay + dayOffset + repeatCount * dayInterval;
    const continuesUntil = lastDay > getEpochDay(LATEST_TIME) ? Infinity : lastDay;
    return {
      days: listWeeklyDays(firstDay + dayOffset, Math.min(lastDay, horizonDay), weekInterval),
      weekInterval,
      continuesUntil: lastDay > horizonDay ? continuesUntil : null,
    };
  });
};
