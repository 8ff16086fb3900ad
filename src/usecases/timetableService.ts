import { v4 as createUuid } from 'uuid';

import type { Clock } from '../clients/clock';
import type { TimetableEvent } from '../entities/event';
import { EMPTY_HISTORY } from '../entities/history';
import type { PeriodPlan } from '../entities/periodPlan';
import { NO_SCHOOL_YEAR } from '../entities/schoolYear';
import { getCopyName, type Timetable, type TimetableDetails } from '../entities/timetable';
import { findTimetableError } from '../entities/timetableValidation';
import { assignToAllWidgets } from '../entities/widgetTimetable';
import { LOCKED_REFUSAL, MISSING_REFUSAL, type Result, SUCCESS } from './result';
import type { SettingsService } from './settingsService';
import type { StorageService } from './storageService';
import { selectTimetable, type TimetableStore } from './timetableStore';

type TimetableContent = Omit<Timetable, 'id' | 'sortIndex' | 'createdAt' | 'updatedAt'>;

export type TimetableService = {
  createTimetable: (details: TimetableDetails, periodPlan: PeriodPlan | null) => Result<Timetable>;
  /** Adds an unlocked "<name> (copy)" with new ids. If it holds alerts, they start turned off. */
  addCopy: (source: TimetableContent) => Result<Timetable>;
  /** Adds the timetable that an import preview shows, with new ids. */
  addImport: (source: TimetableContent) => Result<Timetable>;
  deleteTimetable: (timetableId: string) => Result;
  /** Starts an empty history, unless this timetable is already open. */
  openTimetable: (timetableId: string) => void;
  closeTimetable: () => void;
};

const assignNewId = (event: TimetableEvent): TimetableEvent => ({ ...event, id: createUuid() });

type Dependencies = {
  timetableStore: TimetableStore;
  settingsService: SettingsService;
  storageService: StorageService;
  clock: Clock;
};

export const createTimetableService = ({
  timetableStore,
  settingsService,
  storageService,
  clock,
}: Dependencies): TimetableService => {
  const addTimetable = (content: TimetableContent): Result<Timetable> => {
    const { timetables } = timetableStore.getState();
    const now = clock.getNow().toISOString();
    const sortIndex = (timetables.at(-1)?.sortIndex ?? -1) + 1;
    const timetable = { ...content, id: createUuid(), sortIndex, createdAt: now, updatedAt: now };

    const message = findTimetableError(timetable);
    if (message) return { ok: false, message };
    timetableStore.setState({ timetables: [...timetables, timetable] });
    // The first timetable goes to every widget, so that a new widget needs no visit to Settings.
    const hasUnreadableTimetable = storageService.store
      .getState()
      .unreadableRecords.some(({ kind }) => kind === 'timetable');
    const isFirst = timetables.length === 0 && !hasUnreadableTimetable;
    if (isFirst) settingsService.updateSettings({ widgetTimetable: assignToAllWidgets(timetable.id) });
    return { ok: true, value: timetable };
  };

  const closeTimetable = (): void => timetableStore.setState({ openTimetableId: null, history: EMPTY_HISTORY });

  return {
    createTimetable: (details, periodPlan) =>
      addTimetable({
        ...details,
        ...NO_SCHOOL_YEAR,
        periodPlan,
        events: [],
        zoomRanges: [],
        showPeriods: periodPlan !== null,
        locked: false,
        alertsEnabled: true,
      }),

    addCopy: (source) =>
      addTimetable({
        ...source,
        name: getCopyName(source.name),
        events: source.events.map(assignNewId),
        locked: false,
        alertsEnabled: source.events.every((event) => event.alerts.length === 0),
      }),

    addImport: (source) => addTimetable({ ...source, events: source.events.map(assignNewId) }),

    deleteTimetable: (timetableId) => {
      const state = timetableStore.getState();
      const target = selectTimetable(state, timetableId);
      if (!target) return MISSING_REFUSAL;
      if (target.locked) return LOCKED_REFUSAL;
      if (timetableId === state.openTimetableId) closeTimetable();
      timetableStore.setState({ timetables: state.timetables.filter((timetable) => timetable !== target) });
      return SUCCESS;
    },

    openTimetable: (timetableId) => {
      if (timetableId === timetableStore.getState().openTimetableId) return;
      timetableStore.setState({ openTimetableId: timetableId, history: EMPTY_HISTORY });
      settingsService.updateSettings({ lastOpenedTimetableId: timetableId });
    },

    closeTimetable,
  };
};
