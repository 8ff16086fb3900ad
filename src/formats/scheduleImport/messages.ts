import type { ImportOmission } from '../../entities/importedSchedule';
import { formatLongDate } from '../../entities/isoDate';
import { shortenText } from '../../entities/textShortening';
import { type EpochDay, formatEpochDay } from './epochDay';
import { rankByFrequency } from './frequency';

const MAX_QUOTE_LENGTH = 40;
const MAX_LISTED_COUNT = 3;

export const quoteText = (text: string): string => `“${shortenText(text, MAX_QUOTE_LENGTH)}”`;

/** "“Sports day” on Wed 10 Mar 2027". */
export const describeSource = (title: string, day: EpochDay | undefined): string =>
  day === undefined ? quoteText(title) : `${quoteText(title)} on ${formatLongDate(formatEpochDay(day))}`;

/** "<sentence>: “Art”, “Math”, “Gym” and 2 more.", or no notice without `texts`. */
export const createListNotices = (sentence: string, texts: string[]): string[] => {
  const distinctTexts = [...new Set(texts)];
  if (distinctTexts.length === 0) return [];

  const listedTexts = distinctTexts.slice(0, MAX_LISTED_COUNT).map(quoteText).join(', ');
  const otherCount = distinctTexts.length - MAX_LISTED_COUNT;
  return [`${sentence}: ${listedTexts}${otherCount > 0 ? ` and ${otherCount} more` : ''}.`];
};

/** Why a calendar gives no event, with one example of each of the most frequent reasons. */
export const describeEmptyCalendar = (omissions: ImportOmission[]): string => {
  if (omissions.length === 0) return 'This calendar has no events.';

  const examples = rankByFrequency(omissions.map(({ reason }) => reason))
    .slice(0, MAX_LISTED_COUNT)
    .map((reason) => `${omissions.find((omission) => omission.reason === reason)?.source}: ${reason}.`);
  return ['None of the events in this calendar fits a weekly timetable.', ...examples].join('\n');
};
