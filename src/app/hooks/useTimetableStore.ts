import { useStore } from 'zustand';

import type { TimetableState } from '../../usecases/timetableStore';
import { useServices } from '../contexts/ServiceContext';

/** `selector` must return the same reference for the same state. */
export const useTimetableStore = <Value>(selector: (state: TimetableState) => Value): Value =>
  useStore(useServices().timetableStore, selector);
