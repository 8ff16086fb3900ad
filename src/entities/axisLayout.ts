import { listAxisRows } from './axisRows';
import type { Day } from './day';
import { listPeriods, listPeriodsOnDay } from './periodPlan';
import type { WeightedRow } from './periodRows';
import { isPeriodDisplay, type Timetable } from './timetable';
import type { AxisRow, TimeAxis } from './worklets/timeAxis';

const MIN_HOUR_HEIGHT = 32;
const MIN_PERIOD_HEIGHT = 44;

const sumWeights = (rows: WeightedRow[]): number => rows.reduce((total, row) => total + row.weight, 0);

const mapDays = <Value>(getValue: (day: Day) => Value): Record<Day, Value> => [
  getValue(0),
  getValue(1),
  getValue(2),
  getValue(3),
  getValue(4),
  getValue(5),
  getValue(6),
];

const fitRows = (weightedRows: WeightedRow[], height: number): AxisRow[] => {
  const unitHeight = height / sumWeights(weightedRows);
  return weightedRows.map(({ weight, ...row }, index) => ({
    ...row,
    top: sumWeights(weightedRows.slice(0, index)) * unitHeight,
    height: weight * unitHeight,
  }));
};

/** The height below which hours or periods are too small to draw on, so that the grid scrolls instead. */
export const getMinimumAxisHeight = (timetable: Timetable): number =>
  sumWeights(listAxisRows(timetable).regularRows) * (isPeriodDisplay(timetable) ? MIN_PERIOD_HEIGHT : MIN_HOUR_HEIGHT);

/** The axis of the timetable's current display, filling `height` exactly. */
export const createTimeAxis = (timetable: Timetable, height: number): TimeAxis => {
  const { periodPlan } = timetable;
  const { regularRows, specialRows } = listAxisRows(timetable);
  const rows = fitRows(regularRows, height);

  return {
    height,
    isPeriodDisplay: isPeriodDisplay(timetable),
    rows,
    rowsByDay: mapDays((day) => {
      const dayRows = specialRows.get(day);
      return dayRows ? fitRows(dayRows, height) : rows;
    }),
    periods: periodPlan ? listPeriods(periodPlan) : [],
    periodsByDay: mapDays((day) => (periodPlan ? listPeriodsOnDay(periodPlan, day) : [])),
  };
};
