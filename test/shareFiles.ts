import { buildPeriodPlan } from './builders';

const TIMESTAMP = '2027-01-04T08:00:00Z';
const OPTIONAL_PLAN_KEYS = ['firstNumber', 'labels', 'daySchedules'];
const REQUIRED_PLAN_FIELDS = Object.fromEntries(
  Object.entries(buildPeriodPlan()).filter(([key]) => !OPTIONAL_PLAN_KEYS.includes(key)),
);

/** A share file with only the required keys: one lesson, Monday in period 2. */
export const buildShareFile = ({ timetable = {}, periodPlan = {}, event = {}, ...fields } = {}) => ({
  formatVersion: 1,
  timetable: {
    id: 'timetable',
    name: 'Year 9',
    mode: 'period',
    days: [1, 2, 3, 4, 5],
    rangeStartMin: 480,
    rangeEndMin: 900,
    zoomRanges: [],
    locked: true,
    showPeriods: true,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    sortIndex: 0,
    ...timetable,
  },
  periodPlan: periodPlan && {
    timetableId: 'timetable',
    ...REQUIRED_PLAN_FIELDS,
    ...periodPlan,
  },
  events: [
    {
      id: 'event',
      timetableId: 'timetable',
      title: 'Math',
      color: '#1B74CF',
      day: 1,
      startMin: 535,
      endMin: 580,
      startPeriod: 2,
      endPeriod: 2,
      notes: '',
      createdAt: TIMESTAMP,
      ...event,
    },
  ],
  ...fields,
});

export const buildShareFileText = (overrides = {}) => JSON.stringify(buildShareFile(overrides), null, 2);
