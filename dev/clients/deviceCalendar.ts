import type { DeviceCalendar } from '../../src/clients/deviceCalendar';
import { createFakeDeviceCalendar } from '../../test/fakes/fakeDeviceCalendar';

/** A browser has no calendars. These last until the page reloads, and "Open Settings" grants a denied permission. */
export const createBrowserDeviceCalendar = (isDenied: boolean): DeviceCalendar => {
  const deviceCalendar = createFakeDeviceCalendar();
  deviceCalendar.state.isDenied = isDenied;
  return deviceCalendar;
};
