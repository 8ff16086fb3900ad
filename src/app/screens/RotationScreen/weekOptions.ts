import { formatRotationWeek, listRotationWeeks } from '../../../entities/rotation';

export const listWeekOptions = (weekCount: number): { value: number; label: string }[] =>
  listRotationWeeks(weekCount).map((weekIndex) => ({
    value: weekIndex,
    label: `Week ${formatRotationWeek(weekIndex)}`,
  }));
