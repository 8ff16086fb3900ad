import { type ReactElement, useState } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import type { CalendarContents } from '../../../usecases/calendarService';
import { describeSeries } from '../../../usecases/describeSeries';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import type { CalendarProblem } from './CalendarProblemBanner';

type CalendarRemoval = {
  start: () => void;
  isPending: boolean;
  isRemoving: boolean;
  /** The caller renders it. */
  dialog: ReactElement | null;
};

export const useCalendarRemoval = (
  timetable: Timetable,
  setProblem: (problem: CalendarProblem | null) => void,
): CalendarRemoval => {
  const { calendarService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [pendingRemoval, setPendingRemoval] = useState<CalendarContents | null>(null);

  const readAction = useOutputAction({
    operation: 'calendar.read',
    failureText: 'Couldn’t read your calendars. Try again',
    run: () => calendarService.readCalendars(timetable),
    onSuccess: (contents) => {
      if (!contents) return setProblem({ kind: 'denied' });
      setProblem(null);
      if (contents.exportedSeries.length > 0) setPendingRemoval(contents);
      else showSnackbar({ text: 'Your calendars have no events from this timetable' });
    },
  });

  const removeAction = useOutputAction({
    operation: 'calendar.remove',
    failureText: 'Couldn’t remove the events. Try again',
    run: calendarService.removeSeries,
    onSuccess: ({ removedCount, failedCount }) => {
      const totalText = formatCount(removedCount + failedCount, 'event');
      if (failedCount === 0) showSnackbar({ text: `Removed ${totalText} from your calendar` });
      else setProblem({ kind: 'incomplete', text: `Removed ${removedCount} of ${totalText}. Try again for the rest.` });
    },
  });

  return {
    start: readAction.start,
    isPending: readAction.isPending || removeAction.isPending,
    isRemoving: removeAction.isPending,
    dialog: pendingRemoval && (
      <ConfirmDialog
        isOpen
        title="Remove from calendar?"
        message={`This removes ${describeSeries(pendingRemoval.exportedSeries, pendingRemoval.calendars)}, on all dates. The timetable and your own entries stay as they are.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          setPendingRemoval(null);
          removeAction.start(pendingRemoval.exportedSeries);
        }}
        onCancel={() => setPendingRemoval(null)}
      />
    ),
  };
};
