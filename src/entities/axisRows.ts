import { type AxisRows, listPeriodRows, type WeightedRow } from './periodRows';
import { isPeriodDisplay, type Timetable } from './timetable';
import { MINUTES_PER_HOUR } from './worklets/time';
import { getZoomScale } from './zoomRange';

const AXIS_FIELDS = ['days', 'rangeStartMin', 'rangeEndMin', 'zoomRanges', 'periodPlan', 'showPeriods'] as const;

/** Whether both are sure to get the same axis. Only period rows depend on the events. */
export const hasSameAxisInputs = (first: Timetable, second: Timetable): boolean =>
  AXIS_FIELDS.every((field) => first[field] === second[field]) &&
  (!isPeriodDisplay(first) || first.events === second.events);

const listClockRows = ({ rangeStartMin, rangeEndMin, zoomRanges }: Timetable): WeightedRow[] => {
  const hourBoundaries = Array.from({ length: 24 }, (_, hour) => hour * MINUTES_PER_HOUR);
  const zoomBoundaries = zoomRanges.flatMap((range) => [range.startMin, range.endMin]);
  const startMinutes = [...new Set([rangeStartMin, ...hourBoundaries, ...zoomBoundaries])]
    .filter((minute) => minute >= rangeStartMin && minute < rangeEndMin)
    .sort((first, second) => first - second);

  return startMinutes.map((startMin, index) => {
    const endMin = startMinutes[index + 1] ?? rangeEndMin;
    return { kind: 'clock', startMin, endMin, weight: (endMin - startMin) / MINUTES_PER_HOUR };
  });
};

/** The rows of the timetable's current display, from top to bottom, with zoom applied. */
export const listAxisRows = (timetable: Timetable): AxisRows => {
  const { periodPlan, days, events, zoomRanges } = timetable;
  const { regularRows, specialRows }: AxisRows =
    periodPlan && isPeriodDisplay(timetable)
      ? listPeriodRows(
          periodPlan,
          events.filter((event) => days.includes(event.day)),
        )
      : { regularRows: listClockRows(timetable), specialRows: new Map() };

  // A row is as tall as the day that needs most, and is left out if no day needs it.
  const weights = regularRows.map((row, index) => {
    const specialWeights = [...specialRows.values()].map((rows) => rows[index]?.weight ?? 0);
    return Math.max(row.weight, ...specialWeights) * getZoomScale(zoomRanges, row);
  });
  const applyWeights = (rows: WeightedRow[]): WeightedRow[] =>
    rows.map((row, index) => ({ ...row, weight: weights[index] ?? 0 })).filter((row) => row.weight > 0);

  return {
    regularRows: applyWeights(regularRows),
    specialRows: new Map([...specialRows].map(([day, rows]) => [day, applyWeights(rows)])),
  };
};
