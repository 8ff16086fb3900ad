import { useMemo, useState } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { expandToAllEvents, listHiddenEvents } from '../../../entities/visibleEvents';

export type HiddenEvents = {
  count: number;
  isExpanded: boolean;
  toggleExpansion: () => void;
  /** While `isExpanded`, its days and hours include every event. */
  shownTimetable: Timetable;
};

/** Expanding the view does not edit `timetable`, so it works when that is locked. */
export const useHiddenEvents = (timetable: Timetable): HiddenEvents => {
  const [isExpanded, setIsExpanded] = useState(false);
  const count = useMemo(() => listHiddenEvents(timetable).length, [timetable]);
  if (isExpanded && count === 0) setIsExpanded(false);
  const shownTimetable = useMemo(
    () => (isExpanded ? expandToAllEvents(timetable) : timetable),
    [timetable, isExpanded],
  );

  return { count, isExpanded, toggleExpansion: () => setIsExpanded(!isExpanded), shownTimetable };
};
