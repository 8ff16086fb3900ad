import type { TimetableEvent } from './event';
import type { Timetable } from './timetable';

export const findEvent = (timetable: Timetable, eventId: string | null): TimetableEvent | undefined =>
  timetable.events.find(({ id }) => id === eventId);

export const addEvents = (timetable: Timetable, events: TimetableEvent[]): Timetable => ({
  ...timetable,
  events: [...timetable.events, ...events],
});

export const updateEvent = (timetable: Timetable, eventId: string, changes: Partial<TimetableEvent>): Timetable => ({
  ...timetable,
  events: timetable.events.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
});

export const removeEvent = (timetable: Timetable, eventId: string): Timetable => ({
  ...timetable,
  events: timetable.events.filter((event) => event.id !== eventId),
});
