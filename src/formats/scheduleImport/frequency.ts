/** The distinct `values`, the most frequent first. Ties keep their order. */
export const rankByFrequency = (values: string[]): string[] => {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount).map(([value]) => value);
};
