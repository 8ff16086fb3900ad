import { type ReactElement, useState } from 'react';

import type { WritableCalendar } from '../../../clients/deviceCalendar';
import type { CalendarExportOptions } from '../../../entities/calendarEntry';
import type { Timetable } from '../../../entities/timetable';
import type { CalendarContents } from '../../../usecases/calendarService';
import { describeSeries } from '../../../usecases/describeSeries';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useOutputAction } from '../../hooks/useOutputAction';
import type { CalendarProblem } from './CalendarProblemBanner';
import { CalendarSheet } from './CalendarSheet';
import { describeCompleteExport, describeFailedExport } from './calendarText';

/** An export that waits for a calendar to be chosen and then, if it has one, for the consent to replace. */
type PendingExport = CalendarContents & { options: CalendarExportOptions; calendar?: WritableCalendar };

type CalendarExport = {
  start: (options: CalendarExportOptions) => void;
  isPending: boolean;
  /** "Adding 3 of 14…" while events are written, otherwise `null`. */
  progressText: string | null;
  /** The caller renders them. */
  modals: ReactElement;
};

export const useCalendarExport = (
  timetable: Timetable,
  setProblem: (problem: CalendarProblem | null) => void,
): CalendarExport => {
  const { calendarService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [pendingExport, setPendingExport] = useState<PendingExport | null>(null);
  const [progressText, setProgressText] = useState('');
  const cancelExport = () => setPendingExport(null);

  const readAction = useOutputAction({
    operation: 'calendar.read',
    failureText: 'Couldn’t read your calendars. Try again',
    run: (options: CalendarExportOptions) => calendarService.readCalendars(timetable, options),
    onSuccess: (contents, options) => {
      if (!contents) return setProblem({ kind: 'denied' });
      if (contents.calendars.length === 0) return setProblem({ kind: 'noCalendar' });
      setProblem(null);
      setPendingExport({ ...contents, options });
    },
  });

  const writeAction = useOutputAction({
    operation: 'calendar.export',
    failureText: 'Couldn’t add the events. Try again',
    run: ({ options, calendar, exportedSeries }: Required<PendingExport>) =>
      calendarService.exportEvents({
        timetable,
        options,
        calendarId: calendar.id,
        replacedSeries: exportedSeries,
        onProgress: (finishedCount, eventCount) => setProgressText(`Adding ${finishedCount + 1} of ${eventCount}…`),
      }),
    onSuccess: (report, { calendar }) => {
      const isComplete = report.failedEvents.length === 0 && report.unreplacedCount === 0;
      if (isComplete) showSnackbar({ text: describeCompleteExport(report, calendar.title) });
      else setProblem({ kind: 'incomplete', text: describeFailedExport(report, calendar.title) });
    },
  });

  const writeEvents = (request: Required<PendingExport>) => {
    setPendingExport(null);
    writeAction.start(request);
  };

  const chooseCalendar = (calendar: WritableCalendar) => {
    if (!pendingExport) return;
    if (pendingExport.exportedSeries.length > 0) setPendingExport({ ...pendingExport, calendar });
    else writeEvents({ ...pendingExport, calendar });
  };

  const chosenCalendar = pendingExport?.calendar;

  return {
    start: readAction.start,
    isPending: readAction.isPending || writeAction.isPending,
    progressText: writeAction.isPending ? progressText : null,
    modals: (
      <>
        <CalendarSheet
          isOpen={pendingExport !== null && !chosenCalendar}
          calendars={pendingExport?.calendars ?? []}
          onConfirm={chooseCalendar}
          onCancel={cancelExport}
        />
        {chosenCalendar && (
          <ConfirmDialog
            isOpen
            title="Replace the earlier export?"
            message={`This timetable already has ${describeSeries(pendingExport.exportedSeries, pendingExport.calendars)} on these dates. Any that changed or move are added anew, without guests you invited. Other dates and your own entries stay as they are.`}
            confirmLabel="Replace"
            onConfirm={() => writeEvents({ ...pendingExport, calendar: chosenCalendar })}
            onCancel={cancelExport}
          />
        )}
      </>
    ),
  };
};
