import {
  createDaySchedule,
  listRegularDays,
  replaceDaySchedule,
  setClassLength,
  setPeriodTimes,
  togglePeriod,
} from '../../src/entities/dayScheduleEdits';
import { listPeriods, listPeriodsOnDay, periodPlanSchema } from '../../src/entities/periodPlan';
import { moveToStart } from '../../src/entities/periodPlanEdits';
import { DEFAULT_TIMETABLE_DETAILS, fitHoursToPlan } from '../../src/entities/timetableDetails';
import { formatTimeRange } from '../../src/entities/worklets/time';
import { buildPeriodPlan, parseRange, parseTime } from '../builders';
import { AUSTRALIAN_SCHOOL_PLAN, US_SCHOOL_PLAN } from '../schoolSchedules';

const togglePeriods = (plan, schedule, indices) =>
  indices.reduce((edited, index) => togglePeriod(edited, listPeriods(plan)[index - 1]), schedule);

const movePeriod = (schedule, index, time) =>
  setPeriodTimes(
    schedule,
    index,
    moveToStart(
      schedule.periods.find((times) => times.index === index),
      parseTime(time),
    ),
  );

const listTimesOnDay = (plan, day) =>
  listPeriodsOnDay(periodPlanSchema.parse(plan), day).map(
    (period) => `${period.label}: ${formatTimeRange(period, true)}`,
  );

const buildSchedule = (day, index, range) => ({ days: [day], periods: [{ index, ...parseRange(range) }] });

it('gives the block days of a US high school to the minute', () => {
  let schedule = { ...createDaySchedule(US_SCHOOL_PLAN), days: [2, 4] };
  schedule = setClassLength(togglePeriods(US_SCHOOL_PLAN, schedule, [2, 4, 6]), 90);
  schedule = movePeriod(movePeriod(movePeriod(schedule, 3, '10:15'), 5, '12:32'), 7, '14:09');

  const plan = replaceDaySchedule(US_SCHOOL_PLAN, 0, schedule);

  expect(listTimesOnDay(plan, 4)).toEqual(['1: 8:30–10:00', '3: 10:15–11:45', '5: 12:32–14:02', '7: 14:09–15:39']);
});

it('gives the Wednesday of an Australian high school to the minute', () => {
  let schedule = { ...createDaySchedule(AUSTRALIAN_SCHOOL_PLAN), days: [3] };
  schedule = setPeriodTimes(togglePeriods(AUSTRALIAN_SCHOOL_PLAN, schedule, [6]), 5, parseRange('13:56-15:24'));

  const plan = replaceDaySchedule(AUSTRALIAN_SCHOOL_PLAN, 0, schedule);

  expect(listTimesOnDay(plan, 3)).toEqual([
    '1: 9:00–9:54',
    '2: 9:54–10:48',
    '3: 11:08–12:02',
    '4: 12:02–12:56',
    '5: 13:56–15:24',
  ]);
});

it('turns a period back on with its regular times', () => {
  const schedule = createDaySchedule(US_SCHOOL_PLAN);

  expect(togglePeriods(US_SCHOOL_PLAN, schedule, [2, 2])).toEqual(schedule);
});

it('ends a long period at midnight', () => {
  expect(setClassLength(buildSchedule(3, 1, '23:00-23:30'), 90).periods).toMatchObject([parseRange('23:00-24:00')]);
});

it('removes one schedule and keeps the others', () => {
  const daySchedules = [buildSchedule(1, 1, '8:00-9:00'), buildSchedule(3, 1, '9:00-10:00')];

  expect(replaceDaySchedule(buildPeriodPlan({ daySchedules }), 0, null).daySchedules).toEqual([daySchedules[1]]);
});

it('offers only the days that have no schedule', () => {
  const plan = buildPeriodPlan({ daySchedules: [buildSchedule(3, 1, '9:00-10:00')] });

  expect(listRegularDays(plan, [2, 3, 4])).toEqual([2, 4]);
});

it('rejects a period count that leaves a day without periods', () => {
  const plan = buildPeriodPlan({ count: 5, daySchedules: [buildSchedule(3, 6, '9:00-10:00')] });

  expect(periodPlanSchema.safeParse(plan).error.issues).toMatchObject([{ message: 'Wed: Keep at least one period' }]);
});

it('fits the hours of a new timetable to its day schedules too', () => {
  const plan = buildPeriodPlan({ daySchedules: [buildSchedule(3, 6, '15:00-16:30')] });

  expect(fitHoursToPlan(DEFAULT_TIMETABLE_DETAILS, plan).rangeEndMin).toBe(parseTime('17:00'));
});
