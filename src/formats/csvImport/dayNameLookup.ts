import { ALL_DAYS, type Day } from '../../entities/day';

/** A shorter prefix of a full name, such as "ma", says too little. */
const MIN_PREFIX_LENGTH = 3;
/** "月曜日" is commonly written "月曜". */
const MIN_JAPANESE_PREFIX_LENGTH = 2;
const JAPANESE_NAME_PATTERN = /曜日$/;

type Language = Map<string, Day>;

const createLanguage = (namesByDay: string[]): Language => {
  const language: Language = new Map();
  const ambiguousPrefixes = new Set<string>();
  const names = ALL_DAYS.map((day) => ({ day, spellings: namesByDay[day]?.split(' ') ?? [] }));

  for (const { day, spellings } of names) {
    const [fullName = ''] = spellings;
    const minLength = JAPANESE_NAME_PATTERN.test(fullName) ? MIN_JAPANESE_PREFIX_LENGTH : MIN_PREFIX_LENGTH;
    for (let length = minLength; length < fullName.length; length++) {
      const prefix = fullName.slice(0, length);
      if (language.has(prefix)) ambiguousPrefixes.add(prefix);
      language.set(prefix, day);
    }
    language.set(`${fullName}s`, day);
  }
  ambiguousPrefixes.forEach((prefix) => language.delete(prefix));

  // A lone Latin letter is left to `parseDayCode`.
  for (const { day, spellings } of names) {
    spellings.filter((name) => !/^[a-z]$/.test(name)).forEach((name) => language.set(name, day));
  }
  return language;
};

let cachedLanguages: Language[] | undefined;

const getLanguages = (): Language[] =>
  // Required here so that the names are not evaluated at start-up.
  (cachedLanguages ??= Object.values<string[]>(require('./dayNames.json')).map(createLanguage));

const findDays = (languages: Language[], name: string): Day[] => [
  ...new Set(languages.flatMap((language) => language.get(name) ?? [])),
];

/**
 * Returns a function from a normalized name to its day. "Do" is Thursday in German and Sunday in Spanish, so the
 * languages that know the most of `sampleNames` decide. If they disagree, the function returns `undefined`.
 */
export const createDayNameLookup = (sampleNames: string[]): ((name: string) => Day | undefined) => {
  const languages = getLanguages();
  const distinctNames = [...new Set(sampleNames)];
  const matchCounts = languages.map((language) => distinctNames.filter((name) => language.has(name)).length);
  const bestLanguages = languages.filter((_, index) => matchCounts[index] === Math.max(...matchCounts));

  return (name) => {
    const preferredDays = findDays(bestLanguages, name);
    const days = preferredDays.length > 0 ? preferredDays : findDays(languages, name);
    return days.length === 1 ? days[0] : undefined;
  };
};
