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

/** What a name means in each language that has it. */
type Meaning = { language: Language; day: Day };

const createNameIndex = (): Map<string, Meaning[]> => {
  const nameIndex = new Map<string, Meaning[]>();
  // Required here so that the names are not evaluated at start-up.
  for (const language of Object.values<string[]>(require('./dayNames.json')).map(createLanguage)) {
    language.forEach((day, name) => nameIndex.set(name, [...(nameIndex.get(name) ?? []), { language, day }]));
  }
  return nameIndex;
};

let cachedNameIndex: Map<string, Meaning[]> | undefined;

const listMeanings = (name: string): Meaning[] => (cachedNameIndex ??= createNameIndex()).get(name) ?? [];

/**
 * Returns a function from a normalized name to its day. "Do" is Thursday in German and Sunday in Spanish, so the
 * languages that know the most of `sampleNames` decide. If they disagree, the function returns `undefined`.
 */
export const createDayNameLookup = (sampleNames: string[]): ((name: string) => Day | undefined) => {
  const matchCounts = new Map<Language, number>();
  for (const { language } of [...new Set(sampleNames)].flatMap(listMeanings)) {
    matchCounts.set(language, (matchCounts.get(language) ?? 0) + 1);
  }
  const maxMatchCount = Math.max(...matchCounts.values());

  return (name) => {
    const meanings = listMeanings(name);
    const preferredMeanings = meanings.filter(({ language }) => matchCounts.get(language) === maxMatchCount);
    const [first, ...others] = preferredMeanings.length > 0 ? preferredMeanings : meanings;
    return others.every(({ day }) => day === first?.day) ? first?.day : undefined;
  };
};
