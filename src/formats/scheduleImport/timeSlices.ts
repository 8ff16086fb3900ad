import type { ScheduleReadOptions } from '../../entities/importedSchedule';

const SLICE_DURATION_MS = 30;

/** A computation that can pause at each `yield`, where it gives its progress from 0 to 1. */
export type Task<Result> = Generator<number, Result, void>;

/** Maps the progress of `task` to the part of a larger task from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(task: Task<Result>, startFraction: number, endFraction: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` with a pause for the event loop after each time slice. Resolves with `null` if `signal` is aborted. */
export const runInTimeSlices = async <Result>(
  task: Task<Result>,
  { signal, onProgress }: Pick<ScheduleReadOptions, 'signal' | 'onProgress'>,
): Promise<Result | null> => {
  while (!signal.aborted) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();

    onProgress(step.done ? 1 : step.value);
    if (step.done) return step.value;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
  return null;
};
