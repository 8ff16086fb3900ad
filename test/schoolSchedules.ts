import { DEFAULT_PERIOD_PLAN } from '../src/entities/periodPlanEdits';
import { parseRange, parseTime } from './builders';

const buildOverride = (index: number, range: string) => ({ index, ...parseRange(range) });

/** The regular days of four real schools: what a student enters in the builder, and the published times. */
export const SCHOOL_SCHEDULES = [
  {
    school: 'a US high school',
    plan: {
      ...DEFAULT_PERIOD_PLAN,
      firstStartMin: parseTime('8:30'),
      classLen: 50,
      breakLen: 7,
      count: 7,
      lunchAfter: 4,
      lunchLen: 42,
    },
    overrides: [buildOverride(3, '10:32-11:22')],
    expectedStarts: ['8:30', '9:27', '10:32', '11:29', '13:01', '13:58', '14:55'],
  },
  {
    school: 'an Australian high school',
    plan: { ...DEFAULT_PERIOD_PLAN, firstStartMin: parseTime('9:00'), classLen: 54, breakLen: 0, lunchAfter: 4 },
    overrides: [buildOverride(3, '11:08-12:02')],
    expectedStarts: ['9:00', '9:54', '11:08', '12:02', '13:36', '14:30'],
  },
  {
    school: 'a German secondary school',
    plan: { ...DEFAULT_PERIOD_PLAN, firstStartMin: parseTime('7:40'), breakLen: 5, count: 11, lunchAfter: null },
    overrides: [
      buildOverride(3, '9:35-10:20'),
      buildOverride(5, '11:25-12:10'),
      buildOverride(7, '13:00-13:45'),
      buildOverride(8, '13:45-14:30'),
      buildOverride(10, '15:35-16:20'),
    ],
    expectedStarts: ['7:40', '8:30', '9:35', '10:25', '11:25', '12:15', '13:00', '13:45', '14:35', '15:35', '16:25'],
  },
  {
    school: 'a Czech primary school',
    plan: {
      ...DEFAULT_PERIOD_PLAN,
      firstStartMin: parseTime('7:00'),
      count: 10,
      lunchAfter: null,
      firstNumber: 0 as const,
    },
    overrides: [buildOverride(2, '8:00-8:45'), buildOverride(4, '10:00-10:45')],
    expectedStarts: ['7:00', '8:00', '8:55', '10:00', '10:55', '11:50', '12:45', '13:40', '14:35', '15:30'],
  },
];

const buildRegularPlan = ({ plan, overrides }: (typeof SCHOOL_SCHEDULES)[number]) => ({ ...plan, overrides });

export const US_SCHOOL_PLAN = buildRegularPlan(SCHOOL_SCHEDULES[0]);
export const AUSTRALIAN_SCHOOL_PLAN = buildRegularPlan(SCHOOL_SCHEDULES[1]);
