import { type Component, findProperty, getText } from './components';

/** Without RECURRENCE-ID, the title is part of the key, because some systems give different events the same UID. */
const getRevisionKey = (entry: Component): string =>
  JSON.stringify([getText(entry, 'uid'), findProperty(entry, 'recurrence-id')?.values ?? getText(entry, 'summary')]);

const getSequence = (entry: Component): number => Number(findProperty(entry, 'sequence')?.values[0] ?? 0);

/** The entries of which the file also has a revision with a higher SEQUENCE. */
export const findOutdatedEntries = (entries: Component[]): Set<Component> => {
  const identifiedEntries = entries.filter((entry) => getText(entry, 'uid') !== '');
  const latestSequences = new Map<string, number>();
  for (const entry of identifiedEntries.filter((other) => getSequence(other) > 0)) {
    const key = getRevisionKey(entry);
    latestSequences.set(key, Math.max(latestSequences.get(key) ?? 0, getSequence(entry)));
  }
  if (latestSequences.size === 0) return new Set();
  return new Set(
    identifiedEntries.filter((entry) => getSequence(entry) < (latestSequences.get(getRevisionKey(entry)) ?? 0)),
  );
};
