import { applyPeriodPlan, isUnassigned } from '../../src/entities/periodBinding';
import { periodPlanSchema } from '../../src/entities/periodPlan';
import { resolveDrag } from '../../src/entities/worklets/drag';
import { buildLesson, buildPeriodPlan, buildPeriodTimetable, parseRange } from '../builders';
import { buildGrid } from '../gridGeometry';

const buildWednesdayPlan = (...ranges) =>
  buildPeriodPlan({
    daySchedules: [{ days: [3], periods: ranges.map(([index, range]) => ({ index, ...parseRange(range) })) }],
  });
const periodPlan = buildWednesdayPlan([1, '8:30-10:00'], [3, '10:00-11:30']);

it('gives a lesson the times of its own day', () => {
  const timetable = buildPeriodTimetable({ events: [buildLesson(3, 3), buildLesson(3, 3, { day: 3 })] });

  expect(applyPeriodPlan(timetable, periodPlan).events).toMatchObject([
    parseRange('9:50-10:35'),
    parseRange('10:00-11:30'),
  ]);
});

it('flags a lesson whose period does not run on its day', () => {
  expect(isUnassigned(buildLesson(2, 2, { day: 3 }), periodPlan)).toBe(true);
});

it('rejects overlapping periods, naming the day', () => {
  const { error } = periodPlanSchema.safeParse(buildWednesdayPlan([1, '8:30-10:00'], [3, '9:55-11:30']));

  expect(error.issues[0].message).toBe('Wed: Period 3 starts before period 1 ends');
});

describe('on the grid', () => {
  const monday = buildLesson(1, 1);
  const wednesday = buildLesson(1, 1, { day: 3 }, periodPlan);
  const grid = buildGrid(buildPeriodTimetable({ periodPlan, events: [monday, wednesday] }));

  it('fills the same row on both days', () => {
    const { top, height } = grid.getFrame(monday);

    expect(grid.getFrame(wednesday)).toMatchObject({ top, height });
  });

  it('follows the times of the day that it is moved to', () => {
    expect(grid.move(monday, 3, '8:30').placement).toMatchObject({ ...parseRange('8:30-10:00'), startPeriod: 1 });
  });

  it('refuses a drop on a period that does not run', () => {
    const lesson = buildLesson(2, 2);
    const { geometry, getFrame, getPoint } = buildGrid(buildPeriodTimetable({ periodPlan, events: [lesson] }));
    const origin = getPoint(1, '9:00');

    const outcome = resolveDrag(
      geometry,
      { origin, target: { kind: 'block', frame: getFrame(lesson) } },
      { ...origin, x: 250 },
    );

    expect(outcome).toBeNull();
  });
});
