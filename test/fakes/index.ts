import { buildStoredItems, type StoredData } from '../builders';
import { createFakeClock } from './fakeClock';
import { createFakeKeyValueStore } from './fakeKeyValueStore';

export const createFakeClients = (storedData: StoredData = {}) => ({
  clock: createFakeClock(),
  deviceSettings: { uses24HourClock: jest.fn(() => true), setColorScheme: jest.fn() },
  fileSharer: { shareTextFile: jest.fn(async () => {}) },
  haptics: { playTick: jest.fn(), playImpact: jest.fn() },
  keyValueStore: createFakeKeyValueStore(buildStoredItems(storedData)),
});

export type FakeClients = ReturnType<typeof createFakeClients>;
