import { addMinutes } from 'date-fns/addMinutes';

import { getWallClockTime } from '../../../src/entities/wallClock';
import { pickItem } from './inputs';

/** What AppContent does when the app returns to the foreground. */
export const enterForeground = async ({ services, retryWrites }) => {
  retryWrites();
  await Promise.all([
    services.alertService.syncAlerts(),
    services.commandService.applyCommands(),
    services.widgetService.syncWidgets(),
  ]);
};

/** What happens to the app. A failure stays on until its operation turns it off. */
export const deviceOperations = {
  passTime: ({ clients: { clock, alertScheduler, deviceSettings } }, { index }) => {
    const minuteCount = index % 1440;
    clock.setNow(addMinutes(clock.getNow(), minuteCount));
    alertScheduler.deliverDue(getWallClockTime(clock.getNow().getTime(), deviceSettings.getTimeZone()));
    return clock.runTimers();
  },
  enterForeground,
  restart: (device) => device.restart(),
  retryReads: ({ services }) => services.storageService.retryUnreadableRecords(),
  setWriteFailure: ({ clients }, { flag }) => {
    clients.keyValueStore.failures.writes = flag;
  },
  setReadFailure: ({ clients: { keyValueStore } }, { flag, index }) => {
    keyValueStore.failures.readKeys = flag ? [pickItem([...keyValueStore.items.keys()], index)] : [];
  },
  setSchedulerFailure: ({ clients }, { flag, index }) => {
    clients.alertScheduler.failures[pickItem(['schedule', 'cancel', 'listPendingIds'], index)] = flag;
  },
  setWidgetStorageFailure: ({ clients }, { flag, index }) => {
    clients.widgetStorage.failures[pickItem(['writeSnapshot', 'deleteCommandFile'], index)] = flag;
  },
};

export const clearFailures = ({ keyValueStore, alertScheduler, widgetStorage }) => {
  Object.assign(keyValueStore.failures, { writes: false, readKeys: [] });
  Object.assign(alertScheduler.failures, { schedule: false, cancel: false, listPendingIds: false });
  Object.assign(widgetStorage.failures, { writeSnapshot: false, deleteCommandFile: false });
};
