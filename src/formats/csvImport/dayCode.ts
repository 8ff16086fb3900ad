import type { Day } from '../../entities/day';

const CODE_PATTERN = /su|sa|mo|tu|we|th|fr|[mtwrfsu]/g;
// prettier-ignore
const DAY_BY_CODE: Record<string, Day> = {
  su: 0, u: 0, mo: 1, m: 1, tu: 2, t: 2, we: 3, w: 3, th: 4, r: 4, fr: 5, f: 5, sa: 6, s: 6,
};

/** In "SMTWTFS", the position of a T or an S decides its day. */
const resolveCode = (code: string, previousDay: Day | undefined, nextCode: string | undefined): Day | undefined => {
  if (code === 't' && (previousDay === 2 || previousDay === 3)) return 4;
  if (code === 's' && (previousDay === 6 || nextCode === 'm')) return 0;
  return DAY_BY_CODE[code];
};

/** The days of a normalized course catalog code, such as "mwf", "tth" or "tr". Empty if `text` is not one. */
export const parseDayCode = (text: string): Day[] => {
  const codes = text.match(CODE_PATTERN) ?? [];
  if (codes.join('') !== text) return [];

  const days: Day[] = [];
  for (const [index, code] of codes.entries()) {
    const day = resolveCode(code, days.at(-1), codes[index + 1]);
    if (day === undefined || days.includes(day)) return [];
    days.push(day);
  }
  return days;
};
