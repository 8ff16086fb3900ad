import fc from 'fast-check';

import { findTimetableError } from '../../../src/entities/timetableValidation';
import { ART_ENTRY, buildCalendar, buildEntry, readText, toTimetable } from './calendarBuilders';

const FIXTURE = buildCalendar(
  'X-WR-CALNAME:Year 9',
  'X-SKETCHWEEK-ROTATION:2/2027-03-01',
  ['BEGIN:VTIMEZONE', 'TZID:Campus', 'BEGIN:DAYLIGHT', 'DTSTART:16010101T020000', 'TZOFFSETTO:+0200'],
  ['RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3', 'END:DAYLIGHT', 'END:VTIMEZONE'],
  buildEntry(
    'DTSTART;TZID=Campus:20270301T220000',
    'DTEND;TZID=Campus:20270302T010000',
    'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;UNTIL=20270601T000000Z',
    'EXDATE:20270315T200000Z,20270318T200000Z',
    'RDATE;VALUE=PERIOD:20270305T130000/PT2H',
  ),
  buildEntry('RECURRENCE-ID:20270304T200000Z', 'DTSTART:20270305T090000Z'),
  buildEntry('DTSTART;TZID=Asia/Tokyo:20270301T090000', 'RRULE:FREQ=DAILY;COUNT=20'),
  ART_ENTRY,
);

test('a mutated file gives a timetable that can be stored, or a message', async () => {
  const mutationArbitrary = fc.record({
    index: fc.noBias(fc.nat(FIXTURE.length)),
    deletedCount: fc.constantFrom(0, 1, 1, 2, 40),
    insertedText: fc.oneof(
      fc.constantFrom('', '0', '9', '-', ':', ';', '"', ',', '/', '\n', '99999999999', '\nBEGIN:VEVENT\n'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
  });
  const applyMutation = (text, { index, deletedCount, insertedText }) =>
    text.slice(0, index) + insertedText + text.slice(index + deletedCount);

  await fc.assert(
    fc.asyncProperty(fc.array(mutationArbitrary, { minLength: 1 }), async (mutations) => {
      const { schedule, message } = await readText(mutations.reduce(applyMutation, FIXTURE));

      expect(schedule ? findTimetableError(toTimetable(schedule)) === null : message.length > 0).toBe(true);
    }),
    { numRuns: 500 },
  );
});

describe('a file of 5 MB', () => {
  const entry = buildEntry('RRULE:FREQ=WEEKLY;COUNT=14', `DESCRIPTION:${'a'.repeat(900)}`).join('\r\n');
  const text = buildCalendar(Array(5000).fill(entry));

  // With this clock a time slice has a fixed number of steps on any machine.
  beforeEach(() => {
    let callCount = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => Math.floor(callCount++ / 100));
  });
  afterEach(() => jest.restoreAllMocks());

  test('reports progress that rises to 1', async () => {
    const fractions = [];

    await readText(text, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('is cancelled from the event loop after one time slice', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn();
    setTimeout(() => controller.abort(), 0);

    const result = await readText(text, { signal: controller.signal, onProgress });

    expect(result).toEqual({ status: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});

test('loading the module does not evaluate ical.js', () => {
  const loadLibrary = jest.fn();

  jest.isolateModules(() => {
    jest.doMock('ical.js', loadLibrary);
    require('../../../src/formats/calendarImport');
    jest.dontMock('ical.js');
  });

  expect(loadLibrary).not.toHaveBeenCalled();
});
