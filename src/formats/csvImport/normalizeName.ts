const DIACRITICS = /[\u0300-\u036f]/g;
const SPACES_AND_PUNCTUATION = /[\s.,:()'’_-]/g;

/** Lower case, without diacritics. */
export const foldText = (text: string): string =>
  text.normalize('NFKD').toLowerCase().replace(DIACRITICS, '').normalize('NFC');

/** The form in which day names are compared: "Terça-feira" becomes "tercafeira". */
export const normalizeName = (text: string): string => foldText(text).replace(SPACES_AND_PUNCTUATION, '');
