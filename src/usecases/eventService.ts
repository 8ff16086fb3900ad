import { v4 as createUuid } from 'uuid';

import type { Clock } from '../clients/clock';
import type { TimetableEvent } from '../entities/event';
import { type EventContent, type EventDraft, eventDraftSchema, listEventContents } from '../entities/eventDraft';
import { addEvents, removeEvent, updateEvent } from '../entities/eventEdits';
import { updatePeriodTimes } from '../entities/eventTiming';
import { applyGroupChange } from '../entities/group';
import { EVERY_WEEK } from '../entities/recurrence';
import type { Timetable } from '../entities/timetable';
import type { EditService } from './editService';
import type { PresetService } from './presetService';
import type { Result } from './result';
import type { TimetableStore } from './timetableStore';

/** Each operation is one undo step. Those that take a draft record its title and color as a preset. */
export type EventService = {
  /** Replaces the event `eventId` with `draft`. Adds `draft` instead if `eventId` is `null` or no longer exists. */
  saveDraft: (timetableId: string, eventId: string | null, draft: EventDraft) => Result;
  /** Saves `draft` and adds a copy of it. Returns the id of the copy. */
  duplicateEvent: (timetableId: string, eventId: string, draft: EventDraft) => Result<string>;
  /** Gives the events `selectedIds` the title and color of `draft`, and saves its other fields to `event`. */
  applyToGroup: (timetableId: string, event: TimetableEvent, draft: EventDraft, selectedIds: string[]) => Result;
  /** The returned `restoreEvent` reverts this deletion and keeps any later edit. */
  deleteEvent: (timetableId: string, event: TimetableEvent) => Result<{ restoreEvent: () => Result<unknown> }>;
};

type Dependencies = {
  timetableStore: TimetableStore;
  editService: EditService;
  presetService: PresetService;
  clock: Clock;
};

const hasEvent = (timetable: Timetable, eventId: string): boolean => timetable.events.some(({ id }) => id === eventId);

export const createEventService = ({
  timetableStore,
  editService,
  presetService,
  clock,
}: Dependencies): EventService => {
  const createEvent = (content: EventContent, id: string): TimetableEvent => ({
    id,
    ...EVERY_WEEK,
    ...content,
    createdAt: clock.getNow().toISOString(),
  });

  /** Stores the first event of `draft` under `eventId`, and the others under new ids. */
  const writeDraft = (timetable: Timetable, eventId: string, draft: EventDraft): Timetable =>
    listEventContents({ ...draft, timing: updatePeriodTimes(draft.timing, timetable.periodPlan) }).reduce(
      (edited, content, index) => {
        const id = index === 0 ? eventId : createUuid();
        return hasEvent(edited, id) ? updateEvent(edited, id, content) : addEvents(edited, [createEvent(content, id)]);
      },
      timetable,
    );

  const applyDraftEdit = (
    timetableId: string,
    label: string,
    draft: EventDraft,
    edit: (timetable: Timetable, parsedDraft: EventDraft) => Timetable,
  ): Result => {
    const parsed = eventDraftSchema.safeParse(draft);
    if (!parsed.success) return { ok: false, message: parsed.error.issues.map(({ message }) => message).join('. ') };

    const result = editService.applyEdit(timetableId, label, (timetable) => edit(timetable, parsed.data));
    if (result.ok) presetService.recordUse(parsed.data);
    return result;
  };

  const getLastStep = () => timetableStore.getState().history.undoStack.at(-1);

  return {
    saveDraft: (timetableId, eventId, draft) =>
      applyDraftEdit(timetableId, eventId ? 'Edit event' : 'Add event', draft, (timetable, parsedDraft) =>
        writeDraft(timetable, eventId ?? createUuid(), parsedDraft),
      ),

    duplicateEvent: (timetableId, eventId, draft) => {
      const copyId = createUuid();
      const result = applyDraftEdit(timetableId, 'Duplicate event', draft, (timetable, parsedDraft) =>
        writeDraft(writeDraft(timetable, eventId, parsedDraft), copyId, parsedDraft),
      );
      return result.ok ? { ok: true, value: copyId } : result;
    },

    applyToGroup: (timetableId, event, draft, selectedIds) =>
      applyDraftEdit(timetableId, 'Apply to group', draft, (timetable, parsedDraft) => {
        const { title, color } = selectedIds.includes(event.id) ? parsedDraft : event;
        const saved = writeDraft(timetable, event.id, { ...parsedDraft, title, color });
        return applyGroupChange(saved, selectedIds, parsedDraft);
      }),

    deleteEvent: (timetableId, event) => {
      const previousStep = getLastStep();
      const result = editService.applyEdit(timetableId, 'Delete event', (timetable) =>
        removeEvent(timetable, event.id),
      );
      if (!result.ok) return result;

      const deletionStep = getLastStep();
      const restoreEvent = (): Result<unknown> =>
        deletionStep !== previousStep && getLastStep() === deletionStep
          ? editService.undo()
          : editService.applyEdit(timetableId, 'Restore event', (timetable) =>
              hasEvent(timetable, event.id) ? timetable : addEvents(timetable, [event]),
            );
      return { ok: true, value: { restoreEvent } };
    },
  };
};
