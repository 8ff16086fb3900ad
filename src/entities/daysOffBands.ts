import type { Day } from './day';
import { findDateOfDay } from './isoDate';
import type { SchoolYear } from './schoolYear';
import { describeDateOff } from './weekText';
import type { Column } from './worklets/gridGeometry';

export type DaysOffBand = { name: string; days: Day[]; left: number; width: number };

/** One band for each run of adjacent `columns` that are off for the same reason. */
export const layoutDaysOffBands = (schoolYear: SchoolYear, weekFirstDate: string, columns: Column[]): DaysOffBand[] => {
  const names = columns.map(({ day }) => describeDateOff(schoolYear, findDateOfDay(weekFirstDate, day)));
  const bands: DaysOffBand[] = [];
  columns.forEach(({ day, left, width }, index) => {
    const name = names[index];
    const previous = bands.at(-1);
    if (!name) return;
    if (previous && name === names[index - 1]) {
      previous.days.push(day);
      previous.width += width;
    } else {
      bands.push({ name, days: [day], left, width });
    }
  });
  return bands;
};
