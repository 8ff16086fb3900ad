import { type ReactElement, useState } from 'react';

import { formatDay } from '../../../entities/day';
import type { Placement, TimetableEvent } from '../../../entities/event';
import { formatRotationWeek } from '../../../entities/rotation';
import type { Timetable } from '../../../entities/timetable';
import { runsInSeveralWeeks, type WeekScope } from '../../../entities/weekScope';
import { getWeekIndexOfDay } from '../../../entities/weekView';
import { formatTimeRange } from '../../../entities/worklets/time';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useHour24 } from '../../hooks/useHour24';

export type ScopeRequest = {
  event: TimetableEvent;
  verb: 'Move' | 'Resize' | 'Change' | 'Delete';
  /** Where a move or a resize puts the event. */
  placement?: Placement;
  onChoose: (scope: WeekScope) => void;
};

type ScopeDialog = {
  /** Calls `onChoose` at once if the event runs in one rotation week or the lock refuses it anyway, otherwise after the user has chosen. */
  requestScope: (request: ScopeRequest) => void;
  pendingPlacement: Placement | undefined;
  /** The caller renders it. */
  scopeDialog: ReactElement;
};

const describeRequest = ({ event, verb, placement }: ScopeRequest, weekName: string, hour24: boolean): string => {
  const weeksText = event.weeks ? `in weeks ${event.weeks.map(formatRotationWeek).join(', ')}` : 'every week';
  const targetText = placement ? ` to ${formatDay(placement.day, 'long')} ${formatTimeRange(placement, hour24)}` : '';
  // The first letter sets a paragraph's direction, so the text must not start with `event.title`.
  return `The event “${event.title}” runs ${weeksText}. ${verb} it${targetText} in ${weekName} weeks only, or in all of them?`;
};

export const useScopeDialog = (timetable: Timetable, shownFirstDate: string): ScopeDialog => {
  const hour24 = useHour24();
  // The week is kept with the request, because the week shown changes at midnight.
  const [pending, setPending] = useState<(ScopeRequest & { weekFirstDate: string }) | null>(null);
  const weekName = pending
    ? formatRotationWeek(getWeekIndexOfDay(timetable, pending.weekFirstDate, pending.event.day))
    : '';

  const chooseScope = (isSingleWeek: boolean) => {
    setPending(null);
    pending?.onChoose({ weekFirstDate: pending.weekFirstDate, isSingleWeek });
  };

  return {
    requestScope: (request) =>
      runsInSeveralWeeks(timetable, request.event) && !timetable.locked
        ? setPending({ ...request, weekFirstDate: shownFirstDate })
        : request.onChoose({ weekFirstDate: shownFirstDate, isSingleWeek: false }),
    pendingPlacement: pending?.placement,
    scopeDialog: (
      <ConfirmDialog
        isOpen={pending !== null}
        title="This week or all weeks?"
        message={pending ? describeRequest(pending, weekName, hour24) : ''}
        confirmLabel={`Only week ${weekName}`}
        alternative={{ label: 'All weeks', onPress: () => chooseScope(false) }}
        isDestructive={pending?.verb === 'Delete'}
        onConfirm={() => chooseScope(true)}
        onCancel={() => setPending(null)}
      />
    ),
  };
};
