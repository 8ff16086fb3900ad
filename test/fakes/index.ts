import { buildStoredItems, type StoredData } from '../builders';
import { createFakeAlertScheduler } from './fakeAlertScheduler';
import { createFakeClock } from './fakeClock';
import { createFakeKeyValueStore } from './fakeKeyValueStore';

export const createFakeClients = (storedData: StoredData = {}) => ({
  alertScheduler: createFakeAlertScheduler(),
  clock: createFakeClock(),
  deviceSettings: {
    uses24HourClock: jest.fn(() => true),
    getTimeZone: jest.fn(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
    setColorScheme: jest.fn(),
  },
  fileSharer: { shareTextFile: jest.fn(async () => {}) },
  haptics: { playTick: jest.fn(), playImpact: jest.fn() },
  keyValueStore: createFakeKeyValueStore(buildStoredItems(storedData)),
  soundPlayer: { playSound: jest.fn(async () => {}), stopSound: jest.fn() },
});

export type FakeClients = ReturnType<typeof createFakeClients>;
