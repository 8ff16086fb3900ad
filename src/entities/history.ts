import type { Timetable } from './timetable';

const MAX_STEP_COUNT = 50;

/** `label` names the edit in the user's words, as in "Move event". */
export type HistoryEntry = { label: string; before: Timetable; after: Timetable };

/** The last entry of `undoStack` is undone next, and the last entry of `redoStack` is redone next. */
export type History = { undoStack: HistoryEntry[]; redoStack: HistoryEntry[] };

export const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

export const recordStep = (history: History, entry: HistoryEntry): History => ({
  undoStack: [...history.undoStack, entry].slice(-MAX_STEP_COUNT),
  redoStack: [],
});

export const undoStep = ({ undoStack, redoStack }: History): History => ({
  undoStack: undoStack.slice(0, -1),
  redoStack: [...redoStack, ...undoStack.slice(-1)],
});

export const redoStep = ({ undoStack, redoStack }: History): History => ({
  undoStack: [...undoStack, ...redoStack.slice(-1)],
  redoStack: redoStack.slice(0, -1),
});
