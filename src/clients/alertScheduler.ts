import type { AlertNotification, Delivery } from '../entities/alertNotification';

/** `inexact`: notifications are allowed, but Android may delay them because exact alarms are not. */
export type PermissionStatus = 'undetermined' | 'denied' | 'inexact' | 'granted';

/** The operating system's local notifications. Every asynchronous method rejects when the device fails. */
export type AlertScheduler = {
  /** How many notifications can be pending at once. */
  maxPendingCount: number;
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Shows the system's prompt, and resolves when the user has answered it. */
  requestPermission: () => Promise<void>;
  /** Opens the page of the system's settings on which the user can change `status`. */
  openSettings: (status: 'denied' | 'inexact') => Promise<void>;
  /** Replaces a pending notification with the same id. Returns that id. */
  schedule: (notification: AlertNotification) => Promise<string>;
  cancel: (ids: string[]) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /**
   * The deliveries that the device remembers. Android has the last one of each pending weekly notification, and iOS those
   * that the user has not cleared.
   */
  listDeliveries: () => Promise<Delivery[]>;
  pendingCount: () => Promise<number>;
  /** Call it once. It also reports the press that launched the app, and can report one press twice. */
  setPressListener: (listener: (notificationId: string) => void) => Promise<void>;
};
