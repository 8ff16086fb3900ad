import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertScheduler } from '../clients/alertScheduler';
import type { Clock } from '../clients/clock';
import { type EventReference, parseNotificationId } from '../entities/alertNotification';
import type { DiagnosticsService } from './diagnosticsService';
import type { TimetableService } from './timetableService';

/** A press dismisses its notification, so a second report within this interval is a duplicate. */
const DUPLICATE_INTERVAL_MS = 60_000;

type AlertPressState = {
  /** The event of the last pressed notification, until a screen has handled it. */
  pressedEvent: EventReference | null;
  /** The navigator's `key`: each change discards all screens and sheets, and mounts the grid. */
  navigationKey: number;
};

export type AlertPressService = {
  store: StoreApi<AlertPressState>;
  clearPressedEvent: () => void;
  /** Opens the event's timetable and restarts the navigation. */
  openEvent: (event: EventReference) => void;
  /** Returns the id of the event of the last `openEvent`, once. */
  takeEventIdToOpen: () => string | null;
};

type Dependencies = {
  alertScheduler: AlertScheduler;
  clock: Clock;
  diagnosticsService: DiagnosticsService;
  timetableService: TimetableService;
};

export const createAlertPressService = ({
  alertScheduler,
  clock,
  diagnosticsService,
  timetableService,
}: Dependencies): AlertPressService => {
  const store = createStore<AlertPressState>(() => ({ pressedEvent: null, navigationKey: 0 }));
  let eventIdToOpen: string | null = null;
  let lastPress: { notificationId: string; timestamp: number } | null = null;

  const handlePress = (notificationId: string): void => {
    const timestamp = clock.getNow().getTime();
    if (lastPress?.notificationId === notificationId && timestamp - lastPress.timestamp < DUPLICATE_INTERVAL_MS) return;

    lastPress = { notificationId, timestamp };
    store.setState({ pressedEvent: parseNotificationId(notificationId) });
  };
  alertScheduler.setPressListener(handlePress).catch((error) => diagnosticsService.recordError('alerts.press', error));

  return {
    store,
    clearPressedEvent: () => store.setState({ pressedEvent: null }),

    openEvent: ({ timetableId, eventId }) => {
      eventIdToOpen = eventId;
      timetableService.openTimetable(timetableId);
      store.setState(({ navigationKey }) => ({ navigationKey: navigationKey + 1 }));
    },

    takeEventIdToOpen: () => {
      const eventId = eventIdToOpen;
      eventIdToOpen = null;
      return eventId;
    },
  };
};
