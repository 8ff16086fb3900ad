type FileKind = 'backup' | 'calendar' | 'spreadsheet';

/** Which reader gets `text`. CSV has no signature, so it is the kind of everything else. */
export const detectFileKind = (text: string): FileKind => {
  // `\s` includes the byte order mark. The backup's reader reports an empty file.
  if (/^\s*(\{|$)/.test(text)) return 'backup';
  return /^\uFEFF?[ \t]*BEGIN:VCALENDAR/im.test(text) ? 'calendar' : 'spreadsheet';
};
