import { normalizeTitle, type TimetableEvent } from './event';
import { hasSameTitleAndColor, type TitleAndColor } from './preset';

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

/**
 * The `presets` whose title contains `query`: prefix matches first, and otherwise in their given order. A title that
 * the timetable already uses is suggested in the color that it has there.
 */
export const listSuggestions = (presets: TitleAndColor[], query: string, titleIndex: TitleIndex): TitleAndColor[] => {
  const normalizedQuery = normalizeTitle(query);
  const findMatchIndex = (preset: TitleAndColor) => normalizeTitle(preset.title).indexOf(normalizedQuery);
  const prefixMatches = presets.filter((preset) => findMatchIndex(preset) === 0);
  const infixMatches = presets.filter((preset) => findMatchIndex(preset) > 0);

  return [...prefixMatches, ...infixMatches]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ title, color }) => ({ title, color: findPrefillSource(titleIndex, title, color)?.color ?? color }))
    .filter((suggestion, index, all) => all.findIndex((other) => hasSameTitleAndColor(other, suggestion)) === index);
};
