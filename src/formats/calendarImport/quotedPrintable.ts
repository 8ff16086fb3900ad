/** vCalendar 1.0 can leave out "ENCODING=". */
const ENCODING_PATTERN = /^[^:]{1,200}[;=]QUOTED-PRINTABLE[;:]/i;
const BYTE_SEQUENCE = /(?:=[0-9A-F]{2})+/gi;

/** Hermes has no `TextDecoder`. Bytes that are not UTF-8 are read as Latin-1, the other charset that calendars use. */
const decodeBytes = (bytes: string): string => {
  try {
    return decodeURIComponent(bytes.replaceAll('=', '%'));
  } catch {
    return bytes.replace(/[=](..)/g, (_byte, digits: string) => String.fromCharCode(parseInt(digits, 16)));
  }
};

/** Whether the value of the content line has this encoding, in which "=" at the end continues on the next line. */
export const isQuotedPrintable = (line: string): boolean => ENCODING_PATTERN.test(line);

/** Gives the line the plain text value that RFC 5545 has in its place. */
export const decodeQuotedPrintable = (line: string): string => {
  const text = line
    .slice(line.indexOf(':') + 1)
    .replace(BYTE_SEQUENCE, (bytes) => decodeBytes(bytes).replaceAll('\\', '\\\\'));
  return `${line.split(/[;:]/, 1)[0]}:${text.replace(/\r\n?|\n/g, '\\n')}`;
};
