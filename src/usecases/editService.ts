import type { Clock } from '../clients/clock';
import { type History, recordStep, redoStep, undoStep } from '../entities/history';
import { hasSameJson } from '../entities/jsonEquality';
import { getTimetableOptions, type Timetable, type TimetableOptions } from '../entities/timetable';
import { findTimetableError } from '../entities/timetableValidation';
import { LOCKED_REFUSAL, MISSING_REFUSAL, type Result, SUCCESS } from './result';
import { selectOpenTimetable, selectTimetable, type TimetableStore } from './timetableStore';

export type EditService = {
  /** The path of every edit: lock check, validation, history, store. An edit that changes nothing adds no step. */
  applyEdit: (timetableId: string, label: string, edit: (timetable: Timetable) => Timetable) => Result;
  /** Like `applyEdit`. The returned `undoChange` undoes that step and never another. */
  applyRevertibleEdit: (...edit: Parameters<EditService['applyEdit']>) => Result<{ undoChange: () => Result<unknown> }>;
  /** Changes the fields that are outside the history and the lock check. */
  setOptions: (timetableId: string, options: Partial<TimetableOptions>) => Result;
  /** Both act on the open timetable and return the label of the step. */
  undo: () => Result<string>;
  redo: () => Result<string>;
};

const hasSameContent = (first: Timetable, second: Timetable): boolean =>
  first.events.length === second.events.length &&
  first.events.every((event, index) => hasSameJson(event, second.events[index])) &&
  hasSameJson({ ...first, events: [] }, { ...second, events: [] });

export const createEditService = (store: TimetableStore, clock: Clock): EditService => {
  const replaceTimetable = (replacement: Timetable, history: History): void =>
    store.setState(({ timetables }) => ({
      timetables: timetables.map((timetable) => (timetable.id === replacement.id ? replacement : timetable)),
      history,
    }));

  const restoreSnapshot = (snapshot: Timetable, label: string, history: History): Result<string> => {
    const current = selectOpenTimetable(store.getState());
    if (!current) return MISSING_REFUSAL;
    if (current.locked) return LOCKED_REFUSAL;
    replaceTimetable({ ...snapshot, ...getTimetableOptions(current) }, history);
    return { ok: true, value: label };
  };

  const getLastStep = () => store.getState().history.undoStack.at(-1);

  const service: EditService = {
    applyEdit: (timetableId, label, edit) => {
      const state = store.getState();
      const before = selectTimetable(state, timetableId);
      if (!before) return MISSING_REFUSAL;
      if (before.locked) return LOCKED_REFUSAL;

      const edited = edit(before);
      if (hasSameContent(before, edited)) return SUCCESS;
      const message = findTimetableError(edited, before.events);
      if (message) return { ok: false, message };

      const after = { ...edited, updatedAt: clock.getNow().toISOString() };
      const isOpen = timetableId === state.openTimetableId;
      replaceTimetable(after, isOpen ? recordStep(state.history, { label, before, after }) : state.history);
      return SUCCESS;
    },

    applyRevertibleEdit: (timetableId, label, edit) => {
      const previousStep = getLastStep();
      const result = service.applyEdit(timetableId, label, edit);
      if (!result.ok) return result;

      const step = getLastStep();
      const undoChange = (): Result<unknown> => {
        if (step === previousStep) return SUCCESS;
        return step === getLastStep() ? service.undo() : { ok: false, message: 'Use Undo in the toolbar instead' };
      };
      return { ok: true, value: { undoChange } };
    },

    setOptions: (timetableId, options) => {
      const state = store.getState();
      const before = selectTimetable(state, timetableId);
      if (!before) return MISSING_REFUSAL;

      const after = { ...before, ...options };
      const message = findTimetableError(after, before.events);
      if (message) return { ok: false, message };
      replaceTimetable(after, state.history);
      return SUCCESS;
    },

    undo: () => {
      const { history } = store.getState();
      const entry = history.undoStack.at(-1);
      if (!entry) return { ok: false, message: 'Nothing to undo' };
      return restoreSnapshot(entry.before, entry.label, undoStep(history));
    },

    redo: () => {
      const { history } = store.getState();
      const entry = history.redoStack.at(-1);
      if (!entry) return { ok: false, message: 'Nothing to redo' };
      return restoreSnapshot(entry.after, entry.label, redoStep(history));
    },
  };
  return service;
};
