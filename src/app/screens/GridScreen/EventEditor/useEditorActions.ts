import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { TimetableEvent } from '../../../../entities/event';
import type { EventDraft } from '../../../../entities/eventDraft';
import type { Result } from '../../../../usecases/result';
import { useServices } from '../../../contexts/ServiceContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import type { EditorController } from './useEditorController';

type EditorActions = {
  /** Why the last action was refused. */
  refusal: string | null;
  saveDraft: (event: TimetableEvent | undefined) => void;
  duplicateEvent: (event: TimetableEvent) => void;
  deleteEvent: (event: TimetableEvent) => void;
  applyToGroup: (event: TimetableEvent, selectedIds: string[]) => void;
  unlockTimetable: () => void;
};

export const useEditorActions = (
  timetableId: string,
  form: UseFormReturn<EventDraft>,
  { openCopy, closeEditor }: EditorController,
): EditorActions => {
  const { editService, eventService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [refusal, setRefusal] = useState<string | null>(null);

  const handleResult = <Value>(result: Result<Value>, onSuccess?: (value: Value) => void) => {
    setRefusal(result.ok ? null : result.message);
    if (result.ok) onSuccess?.(result.value);
  };

  const submitDraft = <Value>(request: (draft: EventDraft) => Result<Value>, onSuccess: (value: Value) => void) =>
    form.handleSubmit((draft) => handleResult(request(draft), onSuccess))();

  const offerUndo = (restoreEvent: () => Result<unknown>) => {
    const undoDeletion = () => {
      const result = restoreEvent();
      if (!result.ok) showSnackbar({ text: result.message });
    };
    showSnackbar({ text: 'Event deleted', action: { label: 'Undo', onPress: undoDeletion } });
  };

  return {
    refusal,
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
