import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { Platform } from 'react-native';
import type { CalendarEventReadable, CalendarEventWritable } from 'react-native-calendar-events';

import type { WeeklySeries } from '../entities/calendarEntry';
import type { CalendarOccurrence } from '../entities/exportedSeries';
import { getIsoDate, getTimestamp, getWallClockTime, getWeeklyTime, toWallClockTime } from '../entities/wallClock';

// The library repeats a series in the device's current time zone, which after travel is not that of `Date`.

export const toLibraryEvent = (calendarId: string, series: WeeklySeries, timeZone: string): CalendarEventWritable => {
  const { location, notes, startMin, endMin, alertOffsets } = series.entry;
  const start = new Date(getTimestamp(toWallClockTime(series.firstDate, startMin), timeZone));
  // Every week inherits the duration, so it must not include a change of the clocks on the first date.
  const durationMin = endMin - startMin;
  const details = { calendarId, location, startDate: start.toISOString() };
  const recurrenceRule = {
    frequency: 'weekly',
    interval: series.weekInterval,
    occurrence: series.occurrenceCount,
  } as const;

  if (Platform.OS === 'ios') {
    const alarms = alertOffsets.map((offsetMin) => ({ date: 0 - offsetMin }));
    return { ...details, endDate: addMinutes(start, durationMin).toISOString(), notes, recurrenceRule, alarms };
  }

  // Android refuses an end date together with a rule.
  return {
    ...details,
    description: notes,
    recurrenceRule: { ...recurrenceRule, duration: `PT${durationMin}M` },
    alarms: alertOffsets.map((offsetMin) => ({ date: offsetMin })),
  };
};

export const fromLibraryEvent = (event: CalendarEventReadable, timeZone: string): CalendarOccurrence => {
  const start = new Date(event.startDate);
  const startTime = getWallClockTime(start.getTime(), timeZone);
  const startMin = getWeeklyTime(startTime).minuteOfDay;
  // iOS omits the date of an alarm at the start. On Android the library adds the offset instead of subtracting it.
  const alertOffsets = (event.alarms ?? []).map(({ date }) => (date ? Math.abs(differenceInMinutes(start, date)) : 0));

  return {
    // An occurrence that the user edited is an event of its own, which is removed with its series.
    seriesId: event.originalId ?? event.id,
    calendarId: event.calendar?.id ?? '',
    date: getIsoDate(startTime),
    entry: {
      title: event.title,
      location: event.location ?? '',
      notes: event.notes ?? event.description ?? '',
      startMin,
      endMin: startMin + differenceInMinutes(event.endDate ?? start, start),
      alertOffsets: alertOffsets.sort((first, second) => first - second),
    },
  };
};
