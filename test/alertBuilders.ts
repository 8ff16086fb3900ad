import type { TimetableEvent } from '../src/entities/event';
import type { Timetable } from '../src/entities/timetable';
import { buildAlert, buildEvent, buildTimetable, parseTime } from './builders';

/** A timetable whose only event is `buildEvent(event)`, with `buildAlert()` unless `event` has `alerts`. */
export const buildAlertTimetable = (event: Partial<TimetableEvent> = {}, overrides: Partial<Timetable> = {}) =>
  buildTimetable({ events: [buildEvent({ alerts: [buildAlert()], ...event })], ...overrides });

/** "Class 1" to "Class <eventCount>" on Thursday from 8:00, five minutes each, with an alert at the start. */
export const buildAlertEvents = (eventCount: number) =>
  Array.from({ length: eventCount }, (_, index) => {
    const startMin = parseTime('8:00') + index * 5;
    const alerts = [buildAlert({ offsetMin: 0 })];
    return buildEvent({ title: `Class ${index + 1}`, day: 4, startMin, endMin: startMin + 5, alerts });
  });
