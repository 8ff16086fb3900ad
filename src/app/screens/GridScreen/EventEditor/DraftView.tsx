import { memo, useMemo, useState } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import type { TimetableEvent } from '../../../../entities/event';
import { type EventDraft, toDraft } from '../../../../entities/eventDraft';
import { createTitleIndex } from '../../../../entities/suggestions';
import type { Timetable } from '../../../../entities/timetable';
import { findEventWeekDate } from '../../../../entities/weekNavigation';
import { SheetHeader } from '../../../components/SheetHeader';
import type { ShownWeek } from '../useShownWeek';
import { DraftFields } from './DraftFields';
import { EditorFrame } from './EditorFrame';
import { EditorNotice } from './EditorNotice';
import { EventActions } from './EventActions';
import { EventDetails } from './EventDetails';
import { GroupReview } from './GroupReview';
import { useEditorActions } from './useEditorActions';
import type { EditorController, EditorSession } from './useEditorController';
import { usePrefill } from './usePrefill';

const getFormTitle = (event: TimetableEvent | undefined, isCopy: boolean): string => {
  if (!event) return 'New event';
  return isCopy ? 'Edit copy' : 'Edit event';
};

type Props = {
  timetable: Timetable;
  week: ShownWeek;
  session: EditorSession;
  controller: EditorController;
  event: TimetableEvent | undefined;
  form: UseFormReturn<EventDraft>;
  isReadOnly: boolean;
  isEventRemoved: boolean;
  datesError: string | undefined;
};

/** It must not read `form.formState`: `form` keeps its identity, so a change of that state does not render this. */
export const DraftView = memo((props: Props) => {
  const { timetable, week, session, controller, event, form, isReadOnly, isEventRemoved, datesError } = props;
  const { initialDraft, isCopy, isOpen } = session;
  const { requestClose } = controller;
  // Beside the side pane, the grid can be on a week that does not hold the event.
  const weekFirstDate = event ? findEventWeekDate(timetable, event, week.view.firstDate) : week.view.firstDate;
  const titleIndex = useMemo(() => createTitleIndex(isOpen ? timetable.events : []), [isOpen, timetable.events]);

  const prefill = usePrefill(form, event ? toDraft(event) : initialDraft, titleIndex);
  const actions = useEditorActions(timetable, form, controller, { weekFirstDate, revealEvent: week.revealEvent });
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const title = isReadOnly ? 'Event' : getFormTitle(event, isCopy);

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
        {event && isReadOnly ? (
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
});
