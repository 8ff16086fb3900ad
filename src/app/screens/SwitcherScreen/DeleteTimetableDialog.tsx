import type { ReactElement } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import type { CalendarContents } from '../../../usecases/calendarService';
import { describeSeries } from '../../../usecases/describeSeries';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useOutputAction } from '../../hooks/useOutputAction';

const REMOVAL_FAILURE_TEXT = 'Couldn’t remove all its calendar events, so the timetable was kept. Try again';

const describeExport = (contents: CalendarContents | null): string => {
  if (!contents) return 'Any events you added to a calendar stay there, because Sketchweek can’t open your calendars.';
  const { exportedSeries, calendars } = contents;
  return exportedSeries.length > 0 ? `Your calendar has a copy: ${describeSeries(exportedSeries, calendars)}.` : '';
};

type Props = {
  isOpen: boolean;
  timetable: Timetable;
  /** `null` if the calendars could not be read. */
  calendarContents: CalendarContents | null;
  onClose: () => void;
};

/** Only the timetable's id finds its calendar entries, so this is the last chance to remove them. */
export const DeleteTimetableDialog = ({ isOpen, timetable, calendarContents, onClose }: Props): ReactElement => {
  const { timetableService, calendarService } = useServices();
  const { showSnackbar } = useSnackbar();
  const { id, name, events } = timetable;
  const exportedSeries = calendarContents?.exportedSeries ?? [];
  const hasExport = exportedSeries.length > 0;

  const deleteTimetable = () => {
    const result = timetableService.deleteTimetable(id);
    onClose();
    showSnackbar({ text: result.ok ? `Deleted “${name}”` : result.message });
  };

  const removeAction = useOutputAction({
    operation: 'calendar.remove',
    failureText: REMOVAL_FAILURE_TEXT,
    run: calendarService.removeSeries,
    onSuccess: ({ failedCount }) => {
      if (failedCount === 0) deleteTimetable();
      else showSnackbar({ text: REMOVAL_FAILURE_TEXT });
    },
  });

  const deleteWithExport = () => {
    onClose();
    showSnackbar({ text: 'Removing its calendar events…' });
    removeAction.start(exportedSeries);
  };

  const sentences = [
    events.length > 0 && `Its ${formatCount(events.length, 'event')} will be deleted too.`,
    'This can’t be undone.',
    describeExport(calendarContents),
  ];

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={`Delete “${name}”?`}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={hasExport ? 'Delete from calendar too' : 'Delete'}
      alternative={hasExport ? { label: 'Delete timetable only', onPress: deleteTimetable } : undefined}
      isDestructive
      onConfirm={hasExport ? deleteWithExport : deleteTimetable}
      onCancel={onClose}
    />
  );
};
