import { listWeightedRows, type WeightedRow } from './axisRows';
import type { Day } from './day';
import { listPeriods } from './periodPlan';
import { isPeriodDisplay, type Timetable } from './timetable';
import type { TimeAxis } from './worklets/timeAxis';

const MIN_HOUR_HEIGHT = 32;
const MIN_PERIOD_HEIGHT = 44;

const sumWeights = (rows: WeightedRow[]): number => rows.reduce((total, row) => total + row.weight, 0);

const repeatForEachDay = <Value>(value: Value): Record<Day, Value> => [value, value, value, value, value, value, value];

/** The height below which hours or periods are too small to draw on, so that the grid scrolls instead. */
export const getMinimumAxisHeight = (timetable: Timetable): number =>
  sumWeights(listWeightedRows(timetable)) * (isPeriodDisplay(timetable) ? MIN_PERIOD_HEIGHT : MIN_HOUR_HEIGHT);

/** The axis of the timetable's current display, filling `height` exactly. */
export const createTimeAxis = (timetable: Timetable, height: number): TimeAxis => {
  const weightedRows = listWeightedRows(timetable);
  const unitHeight = height / sumWeights(weightedRows);
  const rows = weightedRows.map(({ weight, ...row }, index) => ({
    ...row,
    top: sumWeights(weightedRows.slice(0, index)) * unitHeight,
    height: weight * unitHeight,
  }));
  const periods = timetable.periodPlan ? listPeriods(timetable.periodPlan) : [];

  return {
    height,
    isPeriodDisplay: isPeriodDisplay(timetable),
    rows,
    rowsByDay: repeatForEachDay(rows),
    periods,
    periodsByDay: repeatForEachDay(periods),
  };
};
