import { PALETTE } from '../../src/entities/color';
import type { Day } from '../../src/entities/day';
import type { TimetableEvent } from '../../src/entities/event';
import { buildEvent, parseRange } from '../../test/builders';

export type Subject = Pick<TimetableEvent, 'title' | 'color' | 'location'>;

export const buildSubject = (title: string, colorName: (typeof PALETTE)[number]['name'], location = ''): Subject => ({
  title,
  color: PALETTE.find(({ name }) => name === colorName)!.color,
  location,
});

/** One event on each of `days`. `range` has the form "9:00-10:30". */
export const buildWeeklyEvents = (subject: Subject, days: Day[], range: string): TimetableEvent[] =>
  days.map((day) => buildEvent({ ...subject, day, ...parseRange(range) }));
