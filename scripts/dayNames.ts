import type { Locale } from 'date-fns/locale';
import * as locales from 'date-fns/locale';

import { ALL_DAYS } from '../src/entities/day';
import { normalizeName } from '../src/formats/csvImport/normalizeName';

// prettier-ignore
const LOCALE_NAMES = [
  'enUS', 'ar', 'bn', 'ca', 'cs', 'da', 'de', 'el', 'es', 'faIR', 'fi', 'fr', 'he', 'hi', 'hu', 'id', 'it', 'ja', 'ko',
  'ms', 'nb', 'nl', 'pl', 'pt', 'ptBR', 'ro', 'ru', 'sv', 'th', 'tr', 'uk', 'vi', 'zhCN', 'zhTW',
] as const;

const listLocaleDayNames = ({ localize }: Locale): string[] =>
  ALL_DAYS.map((day) => {
    const names = (['wide', 'abbreviated', 'short'] as const).map((width) => localize.day(day, { width }));
    return [...new Set(names.map(normalizeName))].join(' ');
  });

/** For each locale and each day from Sunday, the normalized names, separated by spaces, with the full name first. */
export const listDayNames = (): Record<string, string[]> =>
  Object.fromEntries(LOCALE_NAMES.map((name) => [name, listLocaleDayNames(locales[name])]));
