import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertScheduler } from '../clients/alertScheduler';
import type { Clock } from '../clients/clock';
import { type EventReference, isReminderId, parseNotificationId } from '../entities/alertNotification';
import type { DiagnosticsService } from './diagnosticsService';

/** A press dismisses its notification, so a second report within this interval is a duplicate. */
const DUPLICATE_INTERVAL_MS = 60_000;

type AlertPressState = {
  /** The event of the last pressed notification, until a screen has handled it. */
  pressedEvent: EventReference | null;
};

export type AlertPressService = {
  store: StoreApi<AlertPressState>;
  clearPressedEvent: () => void;
};

type Dependencies = { alertScheduler: AlertScheduler; clock: Clock; diagnosticsService: DiagnosticsService };

export const createAlertPressService = ({
  alertScheduler,
  clock,
  diagnosticsService,
}: Dependencies): AlertPressService => {
  const store = createStore<AlertPressState>(() => ({ pressedEvent: null }));
  let lastPress: { notificationId: string; timestamp: number } | null = null;

  const handlePress = (notificationId: string): void => {
    if (isReminderId(notificationId)) return;

    const timestamp = clock.getNow().getTime();
    if (lastPress?.notificationId === notificationId && timestamp - lastPress.timestamp < DUPLICATE_INTERVAL_MS) return;

    lastPress = { notificationId, timestamp };
    store.setState({ pressedEvent: parseNotificationId(notificationId) });
  };
  alertScheduler.setPressListener(handlePress).catch((error) => diagnosticsService.recordError('alerts.press', error));

  return { store, clearPressedEvent: () => store.setState({ pressedEvent: null }) };
};
