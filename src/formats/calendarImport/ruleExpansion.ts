import type { WallClockTime } from '../../entities/wallClock';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../entities/worklets/time';
import { type EpochDay, getEpochDay, getModulo, listWeeklyDays } from '../scheduleImport/epochDay';
import type { Series } from '../scheduleImport/series';
import type { DateTime } from './dateTime';
import { LATEST_TIME } from './entryTimes';
import type { RepeatRule } from './repeatRule';
import type { SchoolClock } from './schoolClock';

export type SeriesDates = Pick<Series, 'days' | 'weekInterval' | 'continuesUntil'>;

/** Every UTC offset is a multiple of the step. The maximum is that of New Zealand in summer. */
const UTC_OFFSET_STEP_MIN = 15;
const MAX_UTC_OFFSET_MIN = 13 * MINUTES_PER_HOUR;

/** Whether `until` looks like the start of the last occurrence in UTC, for a `start` in a zone of unknown offset. */
const isLastStartInUtc = (until: DateTime, start: DateTime, clock: SchoolClock): boolean =>
  until.zoneName !== null &&
  start.zoneName !== null &&
  !clock.isKnownZone(start.zoneName) &&
  (until.time - start.time) % UTC_OFFSET_STEP_MIN === 0;

/** In the zone of `start`. An UNTIL without a time includes its whole day. */
const getUntilTime = ({ until }: RepeatRule, start: DateTime, clock: SchoolClock): WallClockTime => {
  if (!until || until.time > LATEST_TIME) return Infinity;
  if (until.isDate) return until.time + MINUTES_PER_DAY - 1;
  return isLastStartInUtc(until, start, clock)
    ? until.time + MAX_UTC_OFFSET_MIN
    : clock.convertTime(until, start.zoneName);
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
