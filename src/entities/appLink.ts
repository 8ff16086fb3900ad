/** A link from a widget, a launcher shortcut or Siri. Any app can send one, so it names a screen and holds no data. */
export type AppLink = { kind: 'timetable'; timetableId: string } | { kind: 'today' | 'add-event' | 'widgets' };

const TIMETABLE_LINK_PATTERN = /^sketchweek:\/\/timetable\/([\w-]+)$/;
const FIXED_LINK_KINDS = ['today', 'add-event', 'widgets'] as const;

/** `null` for any other URL. */
export const parseAppLink = (url: string): AppLink | null => {
  const timetableId = TIMETABLE_LINK_PATTERN.exec(url)?.[1];
  if (timetableId) return { kind: 'timetable', timetableId };

  const kind = FIXED_LINK_KINDS.find((candidate) => url === `sketchweek://${candidate}`);
  return kind ? { kind } : null;
};
