/** Compares plain data whose keys are in the same order. */
export const hasSameJson = (first: unknown, second: unknown): boolean =>
  first === second || JSON.stringify(first) === JSON.stringify(second);
