import { normalizeTitle, type TimetableEvent } from './event';
import { hasSameTitleAndColor, type TitleAndColor } from './preset';

const MAX_SUGGESTION_COUNT = 20;

/** The event whose color and location `title` prefills: the newest with that title, preferably one in `color`. */
export const findPrefillSource = (
  events: TimetableEvent[],
  title: string,
  color?: string,
): TimetableEvent | undefined => {
  const normalizedTitle = normalizeTitle(title);
  const matches = events.filter((event) => normalizeTitle(event.title) === normalizedTitle).reverse();
  return matches.find((event) => event.color === color) ?? matches[0];
};

/**
 * The `presets` whose title contains `query`, in their given order. A title that `events` already use is suggested in
 * the color that it has there.
 */
export const listSuggestions = (presets: TitleAndColor[], query: string, events: TimetableEvent[]): TitleAndColor[] =>
  presets
    .filter((preset) => normalizeTitle(preset.title).includes(normalizeTitle(query)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ title, color }) => ({ title, color: findPrefillSource(events, title, color)?.color ?? color }))
    .filter((suggestion, index, all) => all.findIndex((other) => hasSameTitleAndColor(other, suggestion)) === index);
