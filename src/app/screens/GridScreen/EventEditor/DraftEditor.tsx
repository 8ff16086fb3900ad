import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import type { TimetableEvent } from '../../../../entities/event';
import { toDraft } from '../../../../entities/eventDraft';
import { findEvent } from '../../../../entities/eventEdits';
import { createTitleIndex } from '../../../../entities/suggestions';
import type { Timetable } from '../../../../entities/timetable';
import { findEventWeekDate } from '../../../../entities/weekNavigation';
import { SheetHeader } from '../../../components/SheetHeader';
import { useDraftRegistration } from '../../../hooks/useDraftRegistration';
import type { ShownWeek } from '../useShownWeek';
import { DraftFields } from './DraftFields';
import { EditorFrame } from './EditorFrame';
import { EditorNotice } from './EditorNotice';
import { EventActions } from './EventActions';
import { EventDetails } from './EventDetails';
import { GroupReview } from './GroupReview';
import { useDraftForm } from './useDraftForm';
import { useEditorActions } from './useEditorActions';
import type { EditorController, EditorSession } from './useEditorController';
import { usePrefill } from './usePrefill';

const getFormTitle = (event: TimetableEvent | undefined, isCopy: boolean): string => {
  if (!event) return 'New event';
  return isCopy ? 'Edit copy' : 'Edit event';
};

type Props = { timetable: Timetable; week: ShownWeek; session: EditorSession; controller: EditorController };

/** Holds the draft above the frame, so that it survives a switch between the sheet and the pane. */
export const DraftEditor = ({ timetable, week, session, controller }: Props): ReactElement => {
  const { target, initialDraft, isCopy, isOpen } = session;
  const { closeEditor, requestClose, setHasChanges } = controller;
  const event = target.kind === 'existing' ? findEvent(timetable, target.eventId) : undefined;
  // Beside the side pane, the grid can be on a week that does not hold the event.
  const weekFirstDate = event ? findEventWeekDate(timetable, event, week.view.firstDate) : week.view.firstDate;
  const titleIndex = useMemo(() => createTitleIndex(isOpen ? timetable.events : []), [isOpen, timetable.events]);

  const form = useDraftForm(timetable, initialDraft, event);
  const prefill = usePrefill(form, event ? toDraft(event) : initialDraft, titleIndex);
  const actions = useEditorActions(timetable, form, controller, { weekFirstDate, revealEvent: week.revealEvent });
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const { isDirty, isSubmitted, errors } = form.formState;
  // The Dates row can be far below the Save button.
  const datesError = isSubmitted ? errors.recurrence?.message : undefined;
  const isEventRemoved = target.kind === 'existing' && !event;
  // Locking keeps a changed draft on screen.
  const isReadOnly = !!event && timetable.locked && !isDirty;
  const title = isReadOnly ? 'Event' : getFormTitle(event, isCopy);

  useDraftRegistration(isOpen && isDirty, useIsFocused() ? event?.id : null);
  useEffect(() => setHasChanges(isDirty), [isDirty, setHasChanges]);

  useEffect(() => {
    if (isOpen && isEventRemoved && !isDirty) closeEditor();
  }, [isOpen, isEventRemoved, isDirty, closeEditor]);

  const header = (
    <>
      <SheetHeader
        title={title}
        cancelLabel={isReadOnly ? 'Close' : 'Cancel'}
        onCancel={requestClose}
        confirm={isReadOnly ? undefined : { label: 'Save', onPress: () => actions.saveDraft(event) }}
      />
      <EditorNotice
        isLocked={timetable.locked}
        isEventRemoved={isEventRemoved}
        refusal={actions.refusal ?? datesError ?? null}
        onUnlock={actions.unlockTimetable}
      />
    </>
  );

  return (
    <>
      <EditorFrame isOpen={isOpen} label={title} header={header} onRequestClose={() => requestClose()}>
        {isReadOnly ? (
          <EventDetails event={event} timetable={timetable} />
        ) : (
          <FormProvider {...form}>
            <DraftFields
              timetable={timetable}
              weekFirstDate={weekFirstDate}
              event={event}
              titleIndex={titleIndex}
              prefill={prefill}
            />
            {event && (
              <EventActions
                event={event}
                events={timetable.events}
                onReviewGroup={() => setIsReviewOpen(true)}
                onDuplicate={() => actions.duplicateEvent(event)}
                onDelete={() => actions.deleteEvent(event)}
              />
            )}
          </FormProvider>
        )}
      </EditorFrame>
      {event && isOpen && (
        <GroupReview
          isOpen={isReviewOpen}
          event={event}
          events={timetable.events}
          change={form.getValues()}
          onApply={(selectedIds) => actions.applyToGroup(event, selectedIds)}
          onClose={() => setIsReviewOpen(false)}
        />
      )}
      {actions.scopeDialog}
    </>
  );
};
