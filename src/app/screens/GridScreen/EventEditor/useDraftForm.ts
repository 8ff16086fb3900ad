import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createDraftSchema } from '../../../../entities/draftValidation';
import type { TimetableEvent } from '../../../../entities/event';
import { type EventDraft, rebaseDraft, toDraft } from '../../../../entities/eventDraft';
import type { Timetable } from '../../../../entities/timetable';

/** The form of a draft. It follows `event`, which a drag or an undo can change while the side pane is open. */
export const useDraftForm = (
  timetable: Timetable,
  initialDraft: EventDraft,
  event: TimetableEvent | undefined,
): UseFormReturn<EventDraft> => {
  const form = useForm<EventDraft>({
    defaultValues: initialDraft,
    // Builds the schema on each validation, which is rarer than a render.
    resolver: (...parameters) => zodResolver(createDraftSchema(timetable, event))(...parameters),
  });
  const baseEventRef = useRef(event);

  useEffect(() => {
    const baseEvent = baseEventRef.current;
    if (!event || !baseEvent || event === baseEvent) return;

    const draft = rebaseDraft(form.getValues(), toDraft(baseEvent), toDraft(event));
    baseEventRef.current = event;
    form.reset(toDraft(event));
    form.reset(draft, { keepDefaultValues: true });
  }, [event, form]);

  return form;
};
