import { useState } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { TimetableEvent } from '../../../../entities/event';
import type { EventDraft } from '../../../../entities/eventDraft';
import type { Timetable } from '../../../../entities/timetable';
import type { Result } from '../../../../usecases/result';
import { useServices } from '../../../contexts/ServiceContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import type { EditorController } from './useEditorController';

type EditorActions = {
  /** Why the last action was refused. Any change of the timetable, such as unlocking it, clears this. */
  refusal: string | null;
  saveDraft: (event: TimetableEvent | undefined) => void;
  duplicateEvent: (event: TimetableEvent) => void;
  deleteEvent: (event: TimetableEvent) => void;
  applyToGroup: (event: TimetableEvent, selectedIds: string[]) => void;
  unlockTimetable: () => void;
};

/** The form focuses an invalid text field. The messages of the other fields can lie behind the keyboard. */
const revealErrors = ({ days, timing }: FieldErrors<EventDraft>) => {
  if (days || timing) Keyboard.dismiss();
};

export const useEditorActions = (
  timetable: Timetable,
  form: UseFormReturn<EventDraft>,
  { openCopy, closeEditor }: EditorController,
): EditorActions => {
  const timetableId = timetable.id;
  const { editService, eventService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [refusal, setRefusal] = useState<{ message: string; timetable: Timetable } | null>(null);

  const handleResult = <Value>(result: Result<Value>, onSuccess?: (value: Value) => void) => {
    if (result.ok) onSuccess?.(result.value);
    else setRefusal({ message: result.message, timetable });
  };

  const submitDraft = <Value>(request: (draft: EventDraft) => Result<Value>, onSuccess: (value: Value) => void) =>
    form.handleSubmit((draft) => handleResult(request(draft), onSuccess), revealErrors)();

  const offerUndo = (restoreEvent: () => Result<unknown>) => {
    const undoDeletion = () => {
      const result = restoreEvent();
      if (!result.ok) showSnackbar({ text: result.message });
    };
    showSnackbar({ text: 'Event deleted', action: { label: 'Undo', onPress: undoDeletion } });
  };

  return {
    refusal: refusal?.timetable === timetable ? refusal.message : null,
    saveDraft: (event) =>
      submitDraft((draft) => eventService.saveDraft(timetableId, event?.id ?? null, draft), closeEditor),
    duplicateEvent: (event) =>
      submitDraft((draft) => eventService.duplicateEvent(timetableId, event.id, draft), openCopy),
    deleteEvent: (event) =>
      handleResult(eventService.deleteEvent(timetableId, event), ({ restoreEvent }) => {
        closeEditor();
        offerUndo(restoreEvent);
      }),
    applyToGroup: (event, selectedIds) =>
      submitDraft((draft) => eventService.applyToGroup(timetableId, event, draft, selectedIds), closeEditor),
    unlockTimetable: () => handleResult(editService.setOptions(timetableId, { locked: false })),
  };
};
