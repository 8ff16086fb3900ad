import { type ReactElement, useState } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { TimetableEvent } from '../../../../entities/event';
import { type EventDraft, needsWeekScope } from '../../../../entities/eventDraft';
import type { Timetable } from '../../../../entities/timetable';
import type { WeekScope } from '../../../../entities/weekScope';
import type { Result } from '../../../../usecases/result';
import { useServices } from '../../../contexts/ServiceContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useScopeDialog } from '../useScopeDialog';
import type { ShownWeek } from '../useShownWeek';
import type { EditorController } from './useEditorController';

type EditorActions = {
  /** Why the last action was refused. Any change of the timetable, such as unlocking it, clears this. */
  refusal: string | null;
  saveDraft: (event: TimetableEvent | undefined) => void;
  duplicateEvent: (event: TimetableEvent) => void;
  deleteEvent: (event: TimetableEvent) => void;
  applyToGroup: (event: TimetableEvent, selectedIds: string[]) => void;
  unlockTimetable: () => void;
  /** The caller renders it. */
  scopeDialog: ReactElement;
};

/** The form focuses an invalid text field. The messages of the other fields can lie behind the keyboard. */
const revealErrors = ({ days, timing, recurrence }: FieldErrors<EventDraft>) => {
  if (days || timing || recurrence) Keyboard.dismiss();
};

export const useEditorActions = (
  timetable: Timetable,
  form: UseFormReturn<EventDraft>,
  { openCopy, closeEditor }: EditorController,
  { weekFirstDate, revealEvent }: { weekFirstDate: string } & Pick<ShownWeek, 'revealEvent'>,
): EditorActions => {
  const timetableId = timetable.id;
  const { editService, eventService } = useServices();
  const { showSnackbar } = useSnackbar();
  const { requestScope, scopeDialog } = useScopeDialog(timetable, weekFirstDate);
  const [refusal, setRefusal] = useState<{ message: string; timetable: Timetable } | null>(null);

  const handleResult = <Value>(result: Result<Value>, onSuccess?: (value: Value) => void) => {
    if (result.ok) onSuccess?.(result.value);
    else setRefusal({ message: result.message, timetable });
  };

  const revealDraft = ({ days: [day], recurrence }: EventDraft) => {
    if (day !== undefined) revealEvent({ day, weeks: recurrence.weeks });
  };

  /** `ignoredFields` replace those of the draft in the test of whether to ask for a scope. */
  const submitDraft = <Value>(
    event: TimetableEvent | undefined,
    request: (draft: EventDraft, scope?: WeekScope) => Result<Value>,
    onSuccess: (value: Value) => void,
    ignoredFields?: Partial<EventDraft>,
  ) =>
    form.handleSubmit((draft) => {
      const sendRequest = (scope?: WeekScope) =>
        handleResult(request(draft, scope), (value) => {
          // The priority keeps VoiceOver from interrupting it when the closing sheet returns the focus.
          AccessibilityInfo.announceForAccessibilityWithOptions('Event saved', { priority: 'high' });
          revealDraft(draft);
          onSuccess(value);
        });
      if (event && needsWeekScope(timetable, weekFirstDate, event, { ...draft, ...ignoredFields })) {
        requestScope({ event, verb: 'Change', onChoose: sendRequest });
      } else sendRequest();
    }, revealErrors)();

  const offerUndo = (restoreEvent: () => Result<unknown>) => {
    const undoDeletion = () => {
      const result = restoreEvent();
      if (!result.ok) showSnackbar({ text: result.message });
    };
    showSnackbar({ text: 'Event deleted', action: { label: 'Undo', onPress: undoDeletion } });
  };

  const deleteInScope = (event: TimetableEvent, scope: WeekScope) =>
    handleResult(eventService.deleteEvent(timetableId, event, scope), ({ restoreEvent }) => {
      closeEditor();
      offerUndo(restoreEvent);
    });

  return {
    refusal: refusal?.timetable === timetable ? refusal.message : null,
    saveDraft: (event) =>
      submitDraft(
        event,
        (draft, scope) => eventService.saveDraft(timetableId, event?.id ?? null, draft, scope),
        closeEditor,
      ),
    duplicateEvent: (event) =>
      submitDraft(event, (draft, scope) => eventService.duplicateEvent(timetableId, event.id, draft, scope), openCopy),
    deleteEvent: (event) => requestScope({ event, verb: 'Delete', onChoose: (scope) => deleteInScope(event, scope) }),
    applyToGroup: (event, selectedIds) =>
      submitDraft(
        event,
        (draft, scope) => eventService.applyToGroup(timetableId, event, draft, selectedIds, scope),
        closeEditor,
        // The review has already shown in which weeks the title and the color change.
        { title: event.title, color: event.color },
      ),
    scopeDialog,
    unlockTimetable: () => handleResult(editService.setOptions(timetableId, { locked: false })),
  };
};
