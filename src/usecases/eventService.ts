import { v4 as createUuid } from 'uuid';

import type { Clock } from '../clients/clock';
import { createDraftSchema } from '../entities/draftValidation';
import type { Placement, TimetableEvent } from '../entities/event';
import { type EventContent, type EventDraft, listEventContents } from '../entities/eventDraft';
import { addEvents, findEvent, removeEvent, updateEvent } from '../entities/eventEdits';
import { moveEvent } from '../entities/eventMove';
import { applyGroupChange } from '../entities/group';
import type { Timetable } from '../entities/timetable';
import { applyWeekScope, getSingleWeek, type WeekScope } from '../entities/weekScope';
import type { EditService } from './editService';
import type { PresetService } from './presetService';
import { MISSING_REFUSAL, type Result } from './result';
import { selectTimetable, type TimetableStore } from './timetableStore';

/**
 * Each operation is one undo step. Those that take a draft record its title and color as a preset. Without a `scope`,
 * an operation applies to all weeks of the event.
 */
export type EventService = {
  /** Replaces the event `eventId` with `draft`. Adds `draft` instead if `eventId` is `null` or no longer exists. */
  saveDraft: (timetableId: string, eventId: string | null, draft: EventDraft, scope?: WeekScope) => Result;
  /** Saves `draft` and adds a copy of it. Returns the id of the copy. */
  duplicateEvent: (timetableId: string, eventId: string, draft: EventDraft, scope?: WeekScope) => Result<string>;
  /** Gives the events `selectedIds` the title and color of `draft`, and saves its other fields to `event`. */
  applyToGroup: (
    timetableId: string,
    event: TimetableEvent,
    draft: EventDraft,
    selectedIds: string[],
    scope?: WeekScope,
  ) => Result;
  /** Moves or resizes the event. `label` names the undo step. */
  applyPlacement: (
    timetableId: string,
    label: string,
    eventId: string,
    placement: Placement,
    scope: WeekScope,
  ) => Result;
  /** The returned `restoreEvent` reverts this deletion and keeps any later edit. */
  deleteEvent: (
    timetableId: string,
    event: TimetableEvent,
    scope?: WeekScope,
  ) => Result<{ restoreEvent: () => Result<unknown> }>;
};

type Dependencies = {
  timetableStore: TimetableStore;
  editService: EditService;
  presetService: PresetService;
  clock: Clock;
};

export const createEventService = ({
  timetableStore,
  editService,
  presetService,
  clock,
}: Dependencies): EventService => {
  const createEvent = (content: EventContent, id: string): TimetableEvent => ({
    id,
    ...content,
    createdAt: clock.getNow().toISOString(),
  });

  /** Stores the first event of `draft` under `eventId`, and the others under new ids. */
  const writeDraft = (timetable: Timetable, eventId: string, draft: EventDraft, scope?: WeekScope): Timetable => {
    const [day] = draft.days;
    const isSingleWeek = scope?.isSingleWeek && day !== undefined;
    const weeks = isSingleWeek ? getSingleWeek(timetable, scope.weekFirstDate, day) : draft.recurrence.weeks;

    return listEventContents(timetable, { ...draft, recurrence: { ...draft.recurrence, weeks } }).reduce(
      (edited, content, index) => {
        const id = index === 0 ? eventId : createUuid();
        return findEvent(edited, id) ? updateEvent(edited, id, content) : addEvents(edited, [createEvent(content, id)]);
      },
      applyWeekScope(timetable, eventId, scope, createUuid()),
    );
  };

  const applyDraftEdit = (
    timetableId: string,
    label: string,
    { eventId, draft }: { eventId: string | null; draft: EventDraft },
    edit: (timetable: Timetable, parsedDraft: EventDraft) => Timetable,
  ): Result => {
    const current = selectTimetable(timetableStore.getState(), timetableId);
    if (!current) return MISSING_REFUSAL;
    const parsed = createDraftSchema(current, findEvent(current, eventId)).safeParse(draft);
    if (!parsed.success) return { ok: false, message: parsed.error.issues.map(({ message }) => message).join('. ') };

    const result = editService.applyEdit(timetableId, label, (timetable) => edit(timetable, parsed.data));
    if (result.ok) presetService.recordUse(parsed.data);
    return result;
  };

  const getLastStep = () => timetableStore.getState().history.undoStack.at(-1);

  return {
    saveDraft: (timetableId, eventId, draft, scope) =>
      applyDraftEdit(timetableId, eventId ? 'Edit event' : 'Add event', { eventId, draft }, (timetable, parsedDraft) =>
        writeDraft(timetable, eventId ?? createUuid(), parsedDraft, scope),
      ),

    duplicateEvent: (timetableId, eventId, draft, scope) => {
      const copyId = createUuid();
      const result = applyDraftEdit(timetableId, 'Duplicate event', { eventId, draft }, (timetable, parsedDraft) =>
        writeDraft(writeDraft(timetable, eventId, parsedDraft, scope), copyId, parsedDraft, scope),
      );
      return result.ok ? { ok: true, value: copyId } : result;
    },

    applyToGroup: (timetableId, event, draft, selectedIds, scope) =>
      applyDraftEdit(timetableId, 'Apply to group', { eventId: event.id, draft }, (timetable, parsedDraft) => {
        const { title, color } = selectedIds.includes(event.id) ? parsedDraft : event;
        const changed = applyGroupChange(timetable, selectedIds, parsedDraft);
        return writeDraft(changed, event.id, { ...parsedDraft, title, color }, scope);
      }),

    applyPlacement: (timetableId, label, eventId, placement, scope) =>
      editService.applyEdit(timetableId, label, (timetable) =>
        moveEvent(applyWeekScope(timetable, eventId, scope, createUuid()), eventId, placement, scope.weekFirstDate),
      ),

    deleteEvent: (timetableId, event, scope) => {
      const previousStep = getLastStep();
      let deletedEvent = event;
      const result = editService.applyEdit(timetableId, 'Delete event', (timetable) => {
        const scoped = applyWeekScope(timetable, event.id, scope, createUuid());
        deletedEvent = findEvent(scoped, event.id) ?? event;
        return removeEvent(scoped, event.id);
      });
      if (!result.ok) return result;

      const deletionStep = getLastStep();
      const restoreEvent = (): Result<unknown> =>
        deletionStep !== previousStep && getLastStep() === deletionStep
          ? editService.undo()
          : editService.applyEdit(timetableId, 'Restore event', (timetable) =>
              findEvent(timetable, event.id) ? timetable : addEvents(timetable, [deletedEvent]),
            );
      return { ok: true, value: { restoreEvent } };
    },
  };
};
