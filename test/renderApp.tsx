import { timeoutManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { App } from '../src/app/App';
import { createServices } from '../src/usecases/createServices';
import { selectOpenTimetable } from '../src/usecases/timetableStore';
import type { StoredData } from './builders';
import { createFakeClients, type FakeClients } from './fakes';
import { layoutGrid } from './gridDriver';

setUpTests();

// TanStack Query's five-minute garbage collection timers would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

/** Starts the app on `clients` and waits for the first screen. Use it to prepare a fake before the launch. */
export const launchApp = async (clients: FakeClients) => {
  const services = createServices(clients);
  render(<App services={services} />);
  await act(services.storageService.waitUntilSaved);
  layoutGrid();

  const getOpenTimetable = () => selectOpenTimetable(services.timetableStore.getState())!;
  const listTimetables = () => services.timetableStore.getState().timetables;
  return { ...services, clients, getOpenTimetable, listTimetables };
};

/** Starts the app on a device that holds `storedData`: on the grid of the first timetable, or on the switcher. */
export const renderApp = (storedData: StoredData = {}) => launchApp(createFakeClients(storedData));
