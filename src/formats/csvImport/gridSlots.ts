import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from '../../entities/worklets/time';
import { rankByFrequency } from '../scheduleImport/frequency';
import type { Task } from '../scheduleImport/timeSlices';
import { getAxisNames, type Row } from './rows';
import { DAMAGED_REASON, type RowProblem } from './table';
import { has24HourTimes, readRowTimes, type TimeColumns } from './timeColumns';
import { AFTERNOON_NOTICE, type ResolvedRange, resolveRange } from './timeResolver';

/** A row of a grid with its times. */
export type Slot = TimeRange & { row: Row };

type GridSlots = { slots: Slot[]; problems: RowProblem[]; notices: string[] };
/** `precedesBreak` is set if the next row has no time, like one that only says "Lunch". */
type TimedRow = ResolvedRange & { row: Row; precedesBreak?: boolean };

/** The usual time from one row's start to the next. */
const findStepMin = (timedRows: TimedRow[]): number => {
  const steps = timedRows.map(({ startMin }, index) => (timedRows[index + 1]?.startMin ?? 0) - startMin);
  const [usualStep] = rankByFrequency(
    steps
      .filter((step) => step > 0)
      .sort((first, second) => first - second)
      .map(String),
  );
  return usualStep ? Number(usualStep) : MINUTES_PER_HOUR;
};

/** A row without an end lasts until the next row. Before a break, or a gap of a whole row or more, it lasts one step. */
const inferEndMin = ({ startMin, precedesBreak }: TimedRow, nextStartMin: number, stepMin: number): number => {
  const gapStartMin = startMin + (precedesBreak ? 1 : 2) * stepMin;
  return nextStartMin > startMin && nextStartMin < gapStartMin
    ? nextStartMin
    : Math.min(startMin + stepMin, MINUTES_PER_DAY);
};

export function* readGridSlots(rows: Row[], columns: TimeColumns): Task<GridSlots> {
  const is24HourFile = has24HourTimes(rows, columns);
  const timedRows: TimedRow[] = [];
  const problems: RowProblem[] = [];
  for (const [index, row] of rows.entries()) {
    const times = row.isDamaged ? { reason: DAMAGED_REASON } : readRowTimes(row, columns);
    const previousRow = timedRows.at(-1);
    if ('reason' in times) {
      problems.push({ row, reason: times.reason });
      if (previousRow) previousRow.precedesBreak = true;
    } else {
      timedRows.push({ row, ...resolveRange(times, is24HourFile, previousRow?.startMin) });
    }
    yield index / rows.length;
  }

  const stepMin = findStepMin(timedRows);
  const slots = timedRows.map((timedRow, index) => ({
    row: timedRow.row,
    startMin: timedRow.startMin,
    endMin: timedRow.endMin ?? inferEndMin(timedRow, timedRows[index + 1]?.startMin ?? 0, stepMin),
  }));
  const { rowName } = getAxisNames(rows[0]);
  const notices = [
    timedRows.some(({ assumesAfternoon }) => assumesAfternoon) && AFTERNOON_NOTICE,
    timedRows.some(({ endMin }) => endMin === null) &&
      `A ${rowName} without an end time lasts until the next ${rowName}, or ${stepMin} minutes before a gap.`,
  ];
  return { slots, problems, notices: notices.filter((notice) => notice !== false) };
}
