/** Characters that a file system or a `file:` URL reserves, control characters and unpaired surrogates. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
/** A leading dot hides a file, and Windows drops a trailing one. */
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** "<timetableName>.<extension>", valid on the phone and on any computer that receives the file. */
export const getSafeFileName = (timetableName: string, extension: string): string => {
  const baseName = timetableName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const needsPrefix = baseName === '' || WINDOWS_DEVICE_NAME.test(baseName);
  return `${needsPrefix ? `Timetable ${baseName}`.trim() : baseName}.${extension}`;
};
