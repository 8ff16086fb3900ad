import { formatOffset } from '../../../src/entities/alert';
import { shiftDate } from '../../../src/entities/isoDate';
import { listOccurrences } from '../../../src/entities/occurrences';
import { formatTimeRange } from '../../../src/entities/worklets/time';

const MINUTES_PER_WEEK = 10_080;
const CAP = 64;
/** Beyond the horizon of 52 weeks, and beyond every date that the actions generate. */
const WEEK_COUNT = 56;

const toMinute = (date) => new Date(date).getTime() / 60_000;

/** Expands every week, and calls an alert weekly if none of them lacks a firing. */
const listCandidates = (timetable, now) => {
  const today = now.toISOString().slice(0, 10);
  const occurrences = listOccurrences(timetable, { firstDate: today, lastDate: shiftDate(today, WEEK_COUNT * 7 + 1) });

  const datesByEvent = new Map(timetable.events.map((event) => [event, []]));
  for (const { event, date } of occurrences) datesByEvent.get(event).push(date);

  return [...datesByEvent].flatMap(([event, dates]) => {
    return event.alerts.flatMap((alert) => {
      const fireTimes = dates
        .map((date) => toMinute(date) + event.startMin - alert.offsetMin)
        .filter((fireTime) => fireTime > toMinute(now) && fireTime <= toMinute(now) + WEEK_COUNT * MINUTES_PER_WEEK);
      const isWeekly = fireTimes.length === WEEK_COUNT;
      return (isWeekly ? [fireTimes[0]] : fireTimes).map((fireTime) => {
        const rank = [fireTime, timetable.id, event.id, alert.slot].join(' ');
        return { timetable, event, alert, fireTime, isWeekly, rank };
      });
    });
  });
};

const selectCandidates = (candidates, now, count) => {
  const weeklyQuota = candidates.filter(({ isWeekly }) => isWeekly).slice(0, CAP / 2);
  const withinHorizon = candidates.filter(({ fireTime }) => fireTime <= toMinute(now) + 52 * MINUTES_PER_WEEK);
  return [...new Set([...weeklyQuota, ...withinHorizon])].slice(0, count);
};

/** The form in which `listExpectedNotifications` returns a notification. */
export const describeNotification = ({ id, trigger, soundId, title, body }) => {
  if (id.startsWith('reminder/')) return `reminder ${trigger.fireTime}`;
  const [, eventId, slot] = id.split('/');
  const time = trigger.kind === 'weekly' ? `weekly ${trigger.weekday * 1440 + trigger.minuteOfDay}` : trigger.fireTime;
  return [eventId, slot, time, soundId, title, body].join();
};

/** Computes what should be pending on a device in UTC, independently of the alert planner. */
export const listExpectedNotifications = (timetables, now) => {
  const active = timetables.filter(
    ({ alertsEnabled, events }) => alertsEnabled && events.some(({ alerts }) => alerts.length > 0),
  );
  const candidates = active
    .flatMap((timetable) => listCandidates(timetable, now))
    .sort((first, second) => (first.rank < second.rank ? -1 : 1));

  const fullSelection = selectCandidates(candidates, now, CAP);
  const needsReminder = candidates.some((candidate) => !candidate.isWeekly && !fullSelection.includes(candidate));
  const selection = needsReminder ? selectCandidates(candidates, now, CAP - 1) : fullSelection;
  const firstOmitted = candidates.find((candidate) => !selection.includes(candidate));

  const descriptions = selection.map(
    ({ timetable, event, alert: { slot, offsetMin, soundId }, fireTime, isWeekly }) => {
      const time = isWeekly
        ? `weekly ${(event.day * 1440 + event.startMin - offsetMin + MINUTES_PER_WEEK) % MINUTES_PER_WEEK}`
        : fireTime;
      const title = `${event.title} ${offsetMin === 0 ? 'starts now' : `in ${formatOffset(offsetMin)}`}`;
      const body = formatTimeRange(event, true) + (active.length > 1 ? ` · ${timetable.name}` : '');
      return [event.id, slot, time, soundId, title, body].join();
    },
  );
  return needsReminder ? [...descriptions, `reminder ${firstOmitted.fireTime}`] : descriptions;
};
