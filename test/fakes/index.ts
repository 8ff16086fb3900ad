import { buildStoredItems, type StoredData } from '../builders';
import { createFakeAlertScheduler } from './fakeAlertScheduler';
import { createFakeClock } from './fakeClock';
import { createFakeDeviceCalendar } from './fakeDeviceCalendar';
import { createFakeFileSource } from './fakeFileSource';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLinkSource } from './fakeLinkSource';
import { createFakeViewCapturer } from './fakeViewCapturer';
import { createFakeWidgetStorage } from './fakeWidgetStorage';

export const createFakeClients = (storedData: StoredData = {}) => ({
  alertScheduler: createFakeAlertScheduler(),
  clock: createFakeClock(),
  deviceCalendar: createFakeDeviceCalendar(),
  deviceSettings: {
    uses24HourClock: jest.fn(() => true),
    getTimeZone: jest.fn(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
    getRegionCode: jest.fn(() => 'GB'),
    setColorScheme: jest.fn(),
  },
  fileSharer: { shareTextFile: jest.fn(async () => {}), shareBinaryFile: jest.fn(async () => {}) },
  fileSource: createFakeFileSource(),
  haptics: { playTick: jest.fn(), playImpact: jest.fn() },
  keyValueStore: createFakeKeyValueStore(buildStoredItems(storedData)),
  linkSource: createFakeLinkSource(),
  photoLibrary: { saveImage: jest.fn(async () => 'saved'), openSettings: jest.fn(async () => {}) },
  printer: { printPdf: jest.fn(async () => {}) },
  soundPlayer: { playSound: jest.fn(async () => {}), stopSound: jest.fn() },
  viewCapturer: createFakeViewCapturer(),
  widgetStorage: createFakeWidgetStorage(),
});

export type FakeClients = ReturnType<typeof createFakeClients>;
