/** @jest-environment <rootDir>/test/newYorkEnvironment.js */
import fc from 'fast-check';

import { listOccurrences } from '../../src/entities/occurrences';
import { writeCalendarFile } from '../../src/formats/calendarFile';
import { detailedTimetableArbitrary } from '../arbitraries';
import { buildEvent, buildTimetable, parseRange } from '../builders';
import { listStarts, parseEvents } from '../calendarFiles';

const MARCH = { firstDate: '2027-03-08', lastDate: '2027-03-15', includeAlerts: false };
const NOW = new Date('2027-03-01T12:00:00Z');

const writeEvents = (events, options = {}) =>
  writeCalendarFile(buildTimetable({ id: 'spring', events }), { ...MARCH, ...options }, NOW);

const listStartTexts = (text) => parseEvents(text).flatMap(listStarts).map(String);

test('Monday 9:00 stays 9:00 across the start of daylight saving', () => {
  const starts = parseEvents(writeEvents([buildEvent()])).flatMap(listStarts);

  expect(starts.map((start) => start.toJSDate())).toEqual([
    new Date('2027-03-08T09:00-05:00'),
    new Date('2027-03-15T09:00-04:00'),
  ]);
});

test('a range from a Wednesday starts a Monday event on the following Monday', () => {
  const text = writeEvents([buildEvent()], { firstDate: '2027-09-01', lastDate: '2027-09-12' });

  expect(listStartTexts(text)).toEqual(['2027-09-06T09:00:00']);
});

test('the last day is included', () => {
  const text = writeEvents([buildEvent(parseRange('23:00-24:00'))]);

  expect(listStartTexts(text).at(-1)).toBe('2027-03-15T23:00:00');
});

test('a weekday that is absent from the range gives no event', () => {
  expect(parseEvents(writeEvents([buildEvent()], { firstDate: '2027-03-09', lastDate: '2027-03-14' }))).toEqual([]);
});

test('a week in which the event does not take place is excluded', () => {
  const text = writeEvents([buildEvent({ skippedDates: ['2027-03-15'] })], { lastDate: '2027-03-22' });

  expect(listStartTexts(text)).toEqual(['2027-03-08T09:00:00', '2027-03-22T09:00:00']);
});

describe('in a rotation', () => {
  const WEEK_OFF = { name: 'Spring break', firstDate: '2027-03-22', lastDate: '2027-03-26' };

  /** The rule lines of a Monday event over the eight weeks from 8 March, which begins a week A. */
  const listRuleLines = (weeks, schoolYear = {}) => {
    const rotation = { rotationWeekCount: 2, rotationStartDate: '2027-03-08' };
    const timetable = buildTimetable({ events: [buildEvent({ weeks })], ...rotation, ...schoolYear });
    return writeCalendarFile(timetable, { ...MARCH, lastDate: '2027-05-02' }, NOW).match(/(DTSTART|RRULE|EXDATE):.*/g);
  };

  test('an event of week B starts in that week and has an interval', () => {
    expect(listRuleLines([1])).toEqual(['DTSTART:20270315T090000', 'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=4']);
  });

  test('an event of every week has no interval', () => {
    expect(listRuleLines(null)).toEqual(['DTSTART:20270308T090000', 'RRULE:FREQ=WEEKLY;COUNT=8']);
  });

  test('weeks A and C of four have an interval of two', () => {
    expect(listRuleLines([0, 2], { rotationWeekCount: 4 })).toContain('RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=4');
  });

  test('a week off is excluded and the interval stays', () => {
    expect(listRuleLines([0], { daysOff: [WEEK_OFF] })).toEqual([
      'DTSTART:20270308T090000',
      'RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=4',
      'EXDATE:20270322T090000',
    ]);
  });

  test('a pause that shifts the phase gives a weekly rule with the other weeks excluded', () => {
    expect(listRuleLines([0], { daysOff: [WEEK_OFF], pausesRotation: true, termEndDate: '2027-04-16' })).toEqual([
      'DTSTART:20270308T090000',
      'RRULE:FREQ=WEEKLY;COUNT=6',
      'EXDATE:20270315T090000',
      'EXDATE:20270322T090000',
      'EXDATE:20270405T090000',
    ]);
  });
});

test('23:00–24:00 ends at the next midnight', () => {
  expect(writeEvents([buildEvent(parseRange('23:00-24:00'))])).toContain('DTEND:20270309T000000\r\n');
});

test('commas, semicolons, backslashes, line breaks and emoji survive', () => {
  const fields = { title: 'Art, craft; 🎨', location: 'A\\B, 2', notes: 'Bring:\nglue; tape 👨‍👩‍👧' };

  const [event] = parseEvents(writeEvents([buildEvent(fields)]));

  expect([event.summary, event.location, event.description]).toEqual([
    fields.title,
    fields.location,
    `${fields.notes}\n\n[Sketchweek spring]`,
  ]);
});

test('a carriage return in the notes becomes an escaped line break', () => {
  expect(writeEvents([buildEvent({ notes: 'one\r\ntwo\rthree' })])).toContain('DESCRIPTION:one\\ntwo\\nthree');
});

test('an event keeps its UID after an edit and over other dates', () => {
  const event = buildEvent();

  const [first] = parseEvents(writeEvents([event]));
  const [second] = parseEvents(writeEvents([{ ...event, day: 2, title: 'Algebra' }], { lastDate: '2027-06-01' }));

  expect(second.uid).toBe(first.uid);
});

describe('alerts', () => {
  const alerts = [
    { slot: 1, offsetMin: 10, soundId: 'chime' },
    { slot: 2, offsetMin: 0, soundId: 'chime' },
  ];

  test('become alarms on request', () => {
    const text = writeEvents([buildEvent({ alerts })], { includeAlerts: true });

    expect(text.match(/TRIGGER:.*/g)).toEqual(['TRIGGER:-PT10M', 'TRIGGER:-PT0M']);
  });

  test('are otherwise left out', () => {
    expect(writeEvents([buildEvent({ alerts })])).not.toContain('VALARM');
  });
});

test('every line has at most 75 octets of whole characters, and no control characters', () => {
  fc.assert(
    fc.property(detailedTimetableArbitrary, (timetable) => {
      const events = timetable.events.slice(0, 3).map((event) => ({ ...event, notes: event.notes.repeat(20) }));
      const invalidLines = writeEvents(events)
        .split('\r\n')
        .filter((line) => Buffer.byteLength(line) > 75 || /\p{Cs}|(?!\t)\p{Cc}/u.test(line));

      expect(invalidLines).toEqual([]);
    }),
  );
});

test('the expanded file has the occurrences of the timetable', () => {
  fc.assert(
    fc.property(detailedTimetableArbitrary, (timetable) => {
      const range = { firstDate: '2027-03-03', lastDate: '2027-03-21' };
      const expected = listOccurrences(timetable, range).map(({ date, event }) => `${date} ${event.startMin}`);

      const actual = parseEvents(writeEvents(timetable.events, range))
        .flatMap(listStarts)
        .map((start) => `${String(start).slice(0, 10)} ${start.hour * 60 + start.minute}`);

      expect(actual.sort()).toEqual(expected.sort());
    }),
    { numRuns: 50 },
  );
});

test('loading the module does not evaluate ical.js', () => {
  const loadLibrary = jest.fn();

  jest.isolateModules(() => {
    jest.doMock('ical.js', loadLibrary);
    require('../../src/formats/calendarFile');
    jest.dontMock('ical.js');
  });

  expect(loadLibrary).not.toHaveBeenCalled();
});
