import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_HISTORY, type History } from '../entities/history';
import type { Timetable } from '../entities/timetable';

export type TimetableState = {
  /** Ordered by `sortIndex`. */
  timetables: Timetable[];
  openTimetableId: string | null;
  /** The history of the open timetable. */
  history: History;
};

export type TimetableStore = StoreApi<TimetableState>;

export const createTimetableStore = (): TimetableStore =>
  createStore<TimetableState>(() => ({ timetables: [], openTimetableId: null, history: EMPTY_HISTORY }));

export const selectTimetable = (state: TimetableState, timetableId: string | null): Timetable | undefined =>
  state.timetables.find((timetable) => timetable.id === timetableId);

export const selectOpenTimetable = (state: TimetableState): Timetable | undefined =>
  selectTimetable(state, state.openTimetableId);
