import { ALL_DAYS } from '../../src/entities/day';
import { findDateOfDay, getWeekFirstDate, listDates } from '../../src/entities/isoDate';
import { listOccurrences } from '../../src/entities/occurrences';
import { createWeekView, findRotationWeekDate } from '../../src/entities/weekView';
import { buildEvent } from '../builders';
import { buildRotatingTimetable, CURRENT_MONDAY } from '../weekBuilders';

const listTitles = (view) => view.timetable.events.map(({ title }) => title);

describe('createWeekView', () => {
  it('holds the events of its rotation week and those of every week', () => {
    const events = [buildEvent({ weeks: [0] }), buildEvent({ title: 'Art', weeks: [1] }), buildEvent({ title: 'PE' })];

    expect(listTitles(createWeekView(buildRotatingTimetable({ events }), '2027-03-15'))).toEqual(['Art', 'PE']);
  });

  it('resolves each day by its own date when the week begins before the rotation week', () => {
    const events = [buildEvent({ day: 0, weeks: [0] }), buildEvent({ title: 'Art', day: 0, weeks: [1] })];

    expect(listTitles(createWeekView(buildRotatingTimetable({ events }), '2027-03-07'))).toEqual(['Art']);
  });

  it('is named after the rotation week of most visible days', () => {
    expect(createWeekView(buildRotatingTimetable({ days: [...ALL_DAYS] }), '2027-03-06').weekIndex).toBe(0);
  });

  it.each(ALL_DAYS)('moves no occurrence when the week begins on day %i', (weekStart) => {
    const events = ALL_DAYS.flatMap((day) => [buildEvent({ day, weeks: [0] }), buildEvent({ day, weeks: [1] })]);
    const timetable = buildRotatingTimetable({ events });
    const range = { firstDate: '2026-12-21', lastDate: '2027-01-17' };

    const shownOccurrences = listDates(range).flatMap((date) => {
      const view = createWeekView(timetable, getWeekFirstDate(date, weekStart));
      const shownEvents = view.timetable.events.filter(({ day }) => findDateOfDay(view.firstDate, day) === date);
      return shownEvents.map((event) => ({ date, event }));
    });

    expect(shownOccurrences).toEqual(listOccurrences(timetable, range));
  });

  it.each([
    ['a skipped date', { skippedDates: [CURRENT_MONDAY] }, {}],
    ['a later first date', { firstDate: '2027-03-09' }, {}],
    ['an earlier last date', { lastDate: '2027-03-07' }, {}],
    ['a day off', {}, { daysOff: [{ name: 'Trip', firstDate: CURRENT_MONDAY, lastDate: CURRENT_MONDAY }] }],
  ])('marks an event as inactive for %s', (_, eventFields, timetableFields) => {
    const timetable = buildRotatingTimetable({
      events: [buildEvent({ id: 'math', ...eventFields })],
      ...timetableFields,
    });

    expect(createWeekView(timetable, CURRENT_MONDAY).inactiveEventIds).toEqual(new Set(['math']));
  });

  it('leaves events active before the term', () => {
    const timetable = buildRotatingTimetable({ events: [buildEvent()], termStartDate: '2027-09-06' });

    expect(createWeekView(timetable, CURRENT_MONDAY).inactiveEventIds.size).toBe(0);
  });
});

it('finds the next week B that is not wholly off', () => {
  const timetable = buildRotatingTimetable({
    daysOff: [{ name: 'Break', firstDate: '2027-03-15', lastDate: '2027-03-19' }],
  });

  expect(findRotationWeekDate(timetable, CURRENT_MONDAY, 1)).toBe('2027-03-29');
});
