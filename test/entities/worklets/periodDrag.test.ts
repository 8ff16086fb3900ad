import { buildEvent, buildLesson, buildPeriodTimetable, parseRange } from '../../builders';
import { buildGrid } from '../../gridGeometry';

const buildPeriodGrid = (...events) => buildGrid(buildPeriodTimetable({ events }));

it('draws whole periods and binds the event to them', () => {
  const { placement } = buildPeriodGrid().draw(1, '9:20', '8:20');

  expect(placement).toEqual({ day: 1, ...parseRange('8:00-9:40'), startPeriod: 1, endPeriod: 2 });
});

it('keeps the period count of a double period that is moved across lunch', () => {
  const lesson = buildLesson(1, 2);

  const { placement } = buildPeriodGrid(lesson).move(lesson, 2, '9:55');

  expect(placement).toEqual({ day: 2, ...parseRange('9:50-12:00'), startPeriod: 3, endPeriod: 4 });
});

it('keeps the period count when clamped to the last period', () => {
  const lesson = buildLesson(1, 2);

  expect(buildPeriodGrid(lesson).move(lesson, 1, '13:50').placement).toMatchObject({ startPeriod: 5, endPeriod: 6 });
});

it('leaves an unbound event on its clock times when only the day changes', () => {
  const event = buildEvent(parseRange('9:10-9:30'));

  const { placement } = buildPeriodGrid(event).move(event, 2, '9:15');

  expect(placement).toMatchObject({ day: 2, ...parseRange('9:10-9:30'), startPeriod: null });
});

it('binds an unbound event that is moved to another period', () => {
  const event = buildEvent(parseRange('15:00-16:00'));

  expect(buildPeriodGrid(event).move(event, 1, '11:20').placement).toMatchObject({ startPeriod: 4, endPeriod: 4 });
});

it('resizes by whole periods', () => {
  const lesson = buildLesson(1, 1);

  expect(buildPeriodGrid(lesson).resizeEnd(lesson, '9:30').placement).toMatchObject({ startPeriod: 1, endPeriod: 2 });
});

it('does not resize below one period', () => {
  const lesson = buildLesson(2, 3);

  expect(buildPeriodGrid(lesson).resizeStart(lesson, '13:00').placement).toMatchObject({
    startPeriod: 3,
    endPeriod: 3,
  });
});
