/** @jest-environment <rootDir>/test/newYorkEnvironment.js */
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import { createNativeDeviceCalendar } from '../../src/infrastructures/createNativeDeviceCalendar';
import { getDeviceTimeZone } from '../../src/infrastructures/getDeviceTimeZone';
import { parseRange } from '../builders';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  fetchAllEvents: jest.fn(),
  findEventById: jest.fn(),
  saveEvent: jest.fn(),
  removeEvent: jest.fn(),
}));

jest.mock('../../src/infrastructures/getDeviceTimeZone');

const deviceCalendar = createNativeDeviceCalendar();
const entry = { title: 'Math', location: 'B204', notes: 'Notes', alertOffsets: [0, 10], ...parseRange('9:00-10:30') };
const series = { entry, firstDate: '2027-03-08', weekInterval: 1, occurrenceCount: 2 };
const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

beforeEach(() => {
  Object.values(CalendarEvents).forEach((method) => method.mockReset());
  getDeviceTimeZone.mockReturnValue('America/New_York');
});

test.each([
  ['undetermined', 'undetermined'],
  ['restricted', 'denied'],
  ['authorized', 'granted'],
])('the library’s status %s is %s', async (libraryStatus, expectedStatus) => {
  CalendarEvents.checkPermissions.mockResolvedValue(libraryStatus);

  expect(await deviceCalendar.getPermissionStatus()).toBe(expectedStatus);
});

test.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('requestPermission turns %s into %s', async (status, expected) => {
  CalendarEvents.requestPermissions.mockResolvedValue(status);

  expect(await deviceCalendar.requestPermission()).toBe(expected);
});

test('listWritableCalendars leaves out read-only calendars', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([
    { id: '1', title: 'Holidays', source: 'Other', color: '#00FF00', allowsModifications: false },
    { id: '2', title: 'Home', source: 'iCloud', color: '#FF0000', allowsModifications: true, isPrimary: true },
  ]);

  expect(await deviceCalendar.listWritableCalendars()).toEqual([
    { id: '2', title: 'Home', accountName: 'iCloud', color: '#FF0000', isDefault: true },
  ]);
});

describe('addSeries', () => {
  const addOnPlatform = async (platform, addedSeries) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await deviceCalendar.addSeries('2', addedSeries);
    return CalendarEvents.saveEvent.mock.lastCall;
  };

  test('on iOS passes an end date, notes and negative alarm offsets', async () => {
    expect(await addOnPlatform('ios', series)).toStrictEqual([
      'Math',
      {
        calendarId: '2',
        location: 'B204',
        notes: 'Notes',
        startDate: '2027-03-08T14:00:00.000Z',
        endDate: '2027-03-08T15:30:00.000Z',
        recurrenceRule: { frequency: 'weekly', interval: 1, occurrence: 2 },
        alarms: [{ date: 0 }, { date: -10 }],
      },
    ]);
  });

  test('on Android passes a duration, a description and positive alarm offsets', async () => {
    expect(await addOnPlatform('android', series)).toStrictEqual([
      'Math',
      {
        calendarId: '2',
        location: 'B204',
        description: 'Notes',
        startDate: '2027-03-08T14:00:00.000Z',
        recurrenceRule: { frequency: 'weekly', interval: 1, occurrence: 2, duration: 'PT90M' },
        alarms: [{ date: 0 }, { date: 10 }],
      },
    ]);
  });

  test.each(['ios', 'android'])('on %s passes the interval of a rotation', async (platform) => {
    const [, details] = await addOnPlatform(platform, { ...series, weekInterval: 3 });

    expect(details.recurrenceRule).toMatchObject({ interval: 3, occurrence: 2 });
  });

  test('starts at 9:00 local time on the day that daylight saving begins', async () => {
    const [, details] = await addOnPlatform('ios', { ...series, firstDate: '2027-03-14' });

    expect(details.startDate).toBe('2027-03-14T13:00:00.000Z');
  });

  test('starts at 9:00 in the time zone that the device has travelled to', async () => {
    getDeviceTimeZone.mockReturnValue('Asia/Seoul');

    const [, details] = await addOnPlatform('ios', series);

    expect(details.startDate).toBe('2027-03-08T00:00:00.000Z');
  });

  test('ends 23:00–24:00 at the next midnight', async () => {
    const [, details] = await addOnPlatform('ios', { ...series, entry: { ...entry, ...parseRange('23:00-24:00') } });

    expect(new Date(details.endDate)).toEqual(new Date(2027, 2, 9));
  });
});

describe('listOccurrences', () => {
  const libraryEvent = {
    id: '7',
    calendar: { id: '2' },
    title: 'Math',
    location: 'B204',
    startDate: '2027-03-15T13:00:00.000Z',
    endDate: '2027-03-15T14:30:00.000Z',
  };

  const listWith = (events) => {
    CalendarEvents.fetchAllEvents.mockResolvedValue(events);
    return deviceCalendar.listOccurrences(['2'], MARCH);
  };

  test.each([
    ['iOS', { notes: 'Notes', alarms: [{ date: '2027-03-15T12:50:00.000Z' }, {}] }],
    [
      'Android',
      { description: 'Notes', alarms: [{ date: '2027-03-15T13:10:00.000Z' }, { date: libraryEvent.startDate }] },
    ],
  ])('reads the notes and alarms of %s', async (_platform, fields) => {
    expect(await listWith([{ ...libraryEvent, ...fields }])).toEqual([
      { seriesId: '7', calendarId: '2', date: '2027-03-15', entry },
    ]);
  });

  test('reads times in the time zone that the device has travelled to', async () => {
    getDeviceTimeZone.mockReturnValue('Asia/Seoul');

    expect(await listWith([libraryEvent])).toMatchObject([{ date: '2027-03-15', entry: parseRange('22:00-23:30') }]);
  });

  test('reads the null texts of Android as empty', async () => {
    const [occurrence] = await listWith([{ ...libraryEvent, location: null, description: null }]);

    expect(occurrence.entry).toMatchObject({ location: '', notes: '' });
  });

  test('assigns an edited occurrence to its series', async () => {
    expect(await listWith([{ ...libraryEvent, id: '8', originalId: '7' }])).toMatchObject([{ seriesId: '7' }]);
  });

  test('leaves out an event that starts before the range', async () => {
    expect(await listWith([{ ...libraryEvent, startDate: '2027-03-01T04:00:00.000Z' }])).toEqual([]);
  });

  test('searches from local midnight to local midnight, three years at a time', async () => {
    CalendarEvents.fetchAllEvents.mockResolvedValue([]);

    await deviceCalendar.listOccurrences(['2'], { firstDate: '2025-01-01', lastDate: '2029-06-30' });

    expect(CalendarEvents.fetchAllEvents.mock.calls).toEqual([
      ['2025-01-01T05:00:00.000Z', '2028-01-01T05:00:00.000Z', ['2']],
      ['2028-01-01T05:00:00.000Z', '2029-07-01T04:00:00.000Z', ['2']],
    ]);
  });
});

describe('removeSeries', () => {
  test('removes all occurrences', async () => {
    CalendarEvents.findEventById.mockResolvedValue({ id: '7' });
    CalendarEvents.removeEvent.mockResolvedValue(true);

    await deviceCalendar.removeSeries('7');

    expect(CalendarEvents.removeEvent).toHaveBeenCalledWith('7', { futureEvents: true });
  });

  test('does nothing for a series that is already gone', async () => {
    CalendarEvents.findEventById.mockResolvedValue(null);

    await deviceCalendar.removeSeries('7');

    expect(CalendarEvents.removeEvent).not.toHaveBeenCalled();
  });

  test('rejects when the library reports that it removed nothing', async () => {
    CalendarEvents.findEventById.mockResolvedValue({ id: '7' });
    CalendarEvents.removeEvent.mockResolvedValue(false);

    await expect(deviceCalendar.removeSeries('7')).rejects.toThrow('seriesId 7');
  });
});
