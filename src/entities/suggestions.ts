import { normalizeTitle, type TimetableEvent } from './event';
import type { TitleAndColor } from './preset';

const MAX_SUGGESTION_COUNT = 20;

/** Events by normalized title, the newest first. */
export type TitleIndex = Map<string, TimetableEvent[]>;

export const createTitleIndex = (events: TimetableEvent[]): TitleIndex => {
  const titleIndex: TitleIndex = new Map();
  for (const event of [...events].reverse()) {
    const key = normalizeTitle(event.title);
    const matches = titleIndex.get(key) ?? [];
    matches.push(event);
    titleIndex.set(key, matches);
  }
  return titleIndex;
};

/** The event whose color and location `title` prefills: the newest with that title, preferably one in `color`. */
export const findPrefillSource = (
  titleIndex: TitleIndex,
  title: string,
  color?: string,
): TimetableEvent | undefined => {
  const matches = titleIndex.get(normalizeTitle(title)) ?? [];
  return matches.find((event) => event.color === color) ?? matches[0];
};

/** A suggestion with its normalized title. */
type Candidate = TitleAndColor & { key: string };

/**
 * The `presets` that the timetable uses, in the color that they have there; its other titles, such as imported ones,
 * the newest first; then the remaining `presets`.
 */
export const listCandidates = (presets: TitleAndColor[], titleIndex: TitleIndex): Candidate[] => {
  const candidates = new Map<string, Candidate>();
  const presetKeys = new Set<string>();

  for (const { title, color: presetColor } of presets) {
    const key = normalizeTitle(title);
    const color = findPrefillSource(titleIndex, title, presetColor)?.color ?? presetColor;
    presetKeys.add(key);
    if (!candidates.has(color + key)) candidates.set(color + key, { title, color, key });
  }
  for (const [key, [event]] of titleIndex) {
    if (event && !presetKeys.has(key))
      candidates.set(event.color + key, { title: event.title, color: event.color, key });
  }
  return [...candidates.values()].sort(
    (first, second) => Number(titleIndex.has(second.key)) - Number(titleIndex.has(first.key)),
  );
};

/** Lower is better: the whole title, its start, the start of a later word, any other part. */
const getMatchRank = (key: string, query: string): number => {
  if (key === query) return 0;
  if (key.startsWith(query)) return 1;
  return key.includes(` ${query}`) ? 2 : 3;
};

/** The `candidates` whose title contains `query`: the closest matches first, and otherwise in their given order. */
export const listSuggestions = (candidates: Candidate[], query: string): TitleAndColor[] => {
  const normalizedQuery = normalizeTitle(query);

  return candidates
    .filter(({ key }) => key.includes(normalizedQuery))
    .sort((first, second) => getMatchRank(first.key, normalizedQuery) - getMatchRank(second.key, normalizedQuery))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ title, color }) => ({ title, color }));
};
