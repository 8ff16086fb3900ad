/** A lone "<b>" or "a < b" is the user's text. Markup has a line break or an end tag. */
const MARKUP_PATTERN = /<br\s*\/?>|<\/(?:a|b|body|div|em|font|h\d|html|html-blob|i|li|p|span|strong|td|u)>/i;

const HIDDEN_ELEMENT = /<(head|style|script)\b[^<>]*>[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi;
const LINK = /<a\s[^<>]*?href="([^"<>]+)"[^<>]*>([^<>]*)<\/a>/gi;
const LINE_BREAK_TAG = /<br\b[^<>]*>/gi;
const BLOCK_TAGS = /(?:<\/?(?:div|h\d|li|ol|p|table|tr|ul)\b[^<>]*>\s*)+/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
/** An address in angle brackets, such as "<lee@school.example>", is not a tag. */
const TAG = /<[/!]?[a-z][\w-]*(?::\w+)?(?:\s[^<>]*)?\/?>/gi;

const formatLink = (_element: string, url: string, label: string): string =>
  url === label || url === `mailto:${label}` ? label : `${label} (${url})`;

/** Google Calendar and school portals write notes as HTML. Returns any other `notes` unchanged. */
export const convertHtmlNotes = (notes: string): string => {
  if (!MARKUP_PATTERN.test(notes)) return notes;
  // Required here so that the library is not evaluated at start-up.
  const { decodeHTML }: typeof import('entities/lib/decode.js') = require('entities/lib/decode.js');
  const text = notes
    .replace(HIDDEN_ELEMENT, '')
    .replace(LINK, formatLink)
    .replace(LINE_BREAK_TAG, '\n')
    .replace(BLOCK_TAGS, (tags) => (/<li\b/i.test(tags) ? '\n• ' : '\n'))
    .replace(CELL_END_TAG, ' ')
    .replace(TAG, '');
  return decodeHTML(text)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .trim();
};
