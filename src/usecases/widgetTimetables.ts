import type { Timetable } from '../entities/timetable';
import type { WidgetKind } from '../entities/widgetTimetable';
import type { PersistedStores } from './persistedStores';
import { selectTimetable } from './timetableStore';

/** `undefined` where none is chosen or the chosen one is deleted. `voice` serves Siri and the launcher shortcuts. */
export const getWidgetTimetables = ({
  timetableStore,
  settingsService,
}: PersistedStores): Record<WidgetKind | 'voice', Timetable | undefined> => {
  const { widgetTimetable, lastOpenedTimetableId } = settingsService.store.getState();
  const findTimetable = (timetableId: string | null) => selectTimetable(timetableStore.getState(), timetableId);
  const today = findTimetable(widgetTimetable.today);
  return {
    week: findTimetable(widgetTimetable.week),
    today,
    lock: findTimetable(widgetTimetable.lock),
    voice: today ?? findTimetable(lastOpenedTimetableId),
  };
};
