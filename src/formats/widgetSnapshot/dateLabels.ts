import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDay } from '../../entities/day';
import { countDaysBetween, getDayOfDate } from '../../entities/isoDate';
import { formatLaterDate } from '../../entities/nowAndNext';
import { isSchoolDate } from '../../entities/schoolYear';
import { describeTermNotice } from '../../entities/termNotice';
import type { Timetable } from '../../entities/timetable';
import { describeWeeks } from '../../entities/weekText';
import { getMainWeekIndex, listVisibleDates } from '../../entities/weekView';
import { formatTime } from '../../entities/worklets/time';
import type { IndexedDate } from './dayIndex';
import type { DateLabels, LaterEvent } from './types';

const formatSpokenDate = (date: string, today: string): string => {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return 'tomorrow';
  return `on ${dayCount <= daysInWeek ? formatDay(getDayOfDate(date), 'long') : format(parseISO(date), 'EEEE d MMMM')}`;
};

const findLaterEvent = (laterDates: IndexedDate[], today: string, hour24: boolean): LaterEvent | null => {
  const later = laterDates.find(({ events }) => events.length > 0);
  const event = later?.events[0];
  if (!later || !event) return null;

  const dateLabel = formatLaterDate({ date: later.date, event }, today);
  const startLabel = formatTime(event.startMin, hour24);
  return {
    dayIndex: later.dayIndex,
    timeLabel: `${dateLabel.charAt(0).toUpperCase()}${dateLabel.slice(1)} ${startLabel}`,
    spokenTime: `${formatSpokenDate(later.date, today)} at ${startLabel}`,
  };
};

/** `null` without a rotation, and for a week that is wholly off or outside the term. */
const getWeekName = (timetable: Timetable, firstDate: string): string | null =>
  timetable.rotationWeekCount > 1 &&
  listVisibleDates(timetable, firstDate).some((date) => isSchoolDate(timetable, date))
    ? describeWeeks([getMainWeekIndex(timetable, firstDate)])
    : null;

/** The labels of the first seven of `dates`, which are one calendar week. The rest is searched for later events. */
export const listWeekLabels = (timetable: Timetable, dates: IndexedDate[], hour24: boolean): DateLabels[] => {
  const week = dates.slice(0, daysInWeek);
  const weekName = week[0] && getWeekName(timetable, week[0].date);
  // In a week without events, the Week widget shows the notice over its columns instead of in its caption.
  const hasEvents = week.some(({ events }) => events.length > 0);

  return week.map(({ date }, dateIndex) => {
    const notice = describeTermNotice(timetable, date);
    const dayCaption = hasEvents && notice ? notice : formatDay(getDayOfDate(date), 'short');
    return {
      weekCaption: weekName ? `${weekName} · ${dayCaption}` : dayCaption,
      notice,
      laterEvent: findLaterEvent(dates.slice(dateIndex + 1), date, hour24),
    };
  });
};
