import { useMemo, useState } from 'react';

import type { TimetableEvent } from '../../../entities/event';
import { findEvent } from '../../../entities/eventEdits';
import { getWeekFirstDate, shiftDate, toIsoDate } from '../../../entities/isoDate';
import { getRotationReferenceDate } from '../../../entities/rotationCalendar';
import type { Timetable } from '../../../entities/timetable';
import { findEventWeekDate, findNearestOccurrenceDate } from '../../../entities/weekNavigation';
import { createWeekView, findRotationWeekDate, hasDistinctWeeks, type WeekView } from '../../../entities/weekView';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';

export type ShownWeek = {
  view: WeekView;
  isCurrent: boolean;
  now: Date;
  /** Without a switch, the current week is always shown. */
  hasSwitch: boolean;
  showCurrentWeek: () => void;
  showAdjacentWeek: (offset: -1 | 1) => void;
  showRotationWeek: (weekIndex: number) => void;
  /** Stays on the week shown if its view holds `event`. */
  revealEvent: (event: Pick<TimetableEvent, 'day' | 'weeks'>) => void;
  showNearestOccurrence: (eventId: string) => void;
};

/**
 * Both are dates in the middle of a week, which stay in it when the first day of the week changes. `null` follows
 * the default date. Rotation weeks are searched from `originDate`, so that A, B, A returns to the same week.
 */
type Selection = { shownDate: string | null; originDate: string | null };

export const useShownWeek = (timetable: Timetable): ShownWeek => {
  const { weekStart } = useSettings();
  const now = useNow();
  const today = toIsoDate(now);
  const [{ shownDate, originDate }, setSelection] = useState<Selection>({ shownDate: null, originDate: null });

  const hasSwitch = hasDistinctWeeks(timetable);
  if (!hasSwitch && shownDate !== null) setSelection({ shownDate: null, originDate: null });
  // A rotation opens on the first week of a future term, so that new events go into the week that the term starts with.
  const defaultDate = timetable.rotationWeekCount > 1 ? getRotationReferenceDate(timetable, today) : today;
  const currentFirstDate = useMemo(() => getWeekFirstDate(today, weekStart), [today, weekStart]);
  const selectedDate = shownDate ?? defaultDate;
  const firstDate = selectedDate === today ? currentFirstDate : getWeekFirstDate(selectedDate, weekStart);
  const view = useMemo(() => createWeekView(timetable, firstDate), [timetable, firstDate]);

  const toSelectedDate = (weekFirstDate: string) =>
    weekFirstDate === getWeekFirstDate(defaultDate, weekStart) ? null : shiftDate(weekFirstDate, 3);
  const showWeek = (weekFirstDate: string) =>
    setSelection({ shownDate: toSelectedDate(weekFirstDate), originDate: toSelectedDate(weekFirstDate) });
  const showFromOrigin = (findWeek: (originFirstDate: string) => string) =>
    setSelection({
      shownDate: toSelectedDate(findWeek(getWeekFirstDate(originDate ?? defaultDate, weekStart))),
      originDate,
    });

  const revealEvent: ShownWeek['revealEvent'] = (event) => {
    if (findEventWeekDate(timetable, event, firstDate) === firstDate) return;
    showFromOrigin((originFirstDate) => findEventWeekDate(timetable, event, originFirstDate));
  };

  return {
    view,
    isCurrent: firstDate === currentFirstDate,
    now,
    hasSwitch,
    showCurrentWeek: () => showWeek(currentFirstDate),
    showAdjacentWeek: (offset) => showWeek(shiftDate(firstDate, offset * 7)),
    showRotationWeek: (weekIndex) => {
      if (weekIndex === view.weekIndex) return;
      showFromOrigin((originFirstDate) => findRotationWeekDate(timetable, originFirstDate, weekIndex));
    },
    revealEvent,
    showNearestOccurrence: (eventId) => {
      const event = findEvent(timetable, eventId);
      const date = event && findNearestOccurrenceDate(timetable, event, today);
      if (date) showWeek(getWeekFirstDate(date, weekStart));
      else if (event) revealEvent(event);
    },
  };
};
