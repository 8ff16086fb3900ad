import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimetableService } from './timetableService';

/** What opens on top of the bottom screen. */
export type Destination =
  { kind: 'event'; eventId: string } | { kind: 'newEvent' | 'widgetSettings' | 'importPreview' };

/** Navigation that starts outside the app: from a notification, a widget or a launcher shortcut. */
export type NavigationService = {
  /** `navigationKey` is the navigator's `key`. */
  store: StoreApi<{ navigationKey: number }>;
  /** Opens the timetable, unless `timetableId` is `null`, and discards all screens, sheets and drafts. */
  restartNavigation: (timetableId: string | null, destination?: Destination) => void;
  /** Returns the destination of the last restart once, to the caller that handles its kind. */
  takeDestination: (...kinds: Destination['kind'][]) => Destination | undefined;
};

export const createNavigationService = (timetableService: TimetableService): NavigationService => {
  const store = createStore(() => ({ navigationKey: 0 }));
  let pendingDestination: Destination | undefined;

  return {
    store,

    restartNavigation: (timetableId, destination) => {
      pendingDestination = destination;
      if (timetableId !== null) timetableService.openTimetable(timetableId);
      store.setState(({ navigationKey }) => ({ navigationKey: navigationKey + 1 }));
    },

    takeDestination: (...kinds) => {
      const destination = pendingDestination;
      if (!destination || !kinds.includes(destination.kind)) return undefined;
      pendingDestination = undefined;
      return destination;
    },
  };
};
