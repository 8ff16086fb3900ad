import { readFileSync } from 'node:fs';

import { EVERY_WEEK } from '../../src/entities/recurrence';
import { NO_SCHOOL_YEAR } from '../../src/entities/schoolYear';
import { readShareFile } from '../../src/formats/shareFileReader';
import { parseRange } from '../builders';
import { buildShareFile, buildShareFileText } from '../shareFiles';

const readWith = (overrides = {}) => readShareFile(buildShareFileText(overrides));

describe('a valid file', () => {
  test('needs only the required keys', () => {
    expect(readWith().timetable).toMatchObject({
      name: 'Year 9',
      periodPlan: { count: 6, firstNumber: 1, labels: [] },
      events: [{ title: 'Math', location: '', alerts: [] }],
    });
  });

  test('is shown by the example in the documentation', () => {
    const [, example] = readFileSync('docs/file-formats.md', 'utf8').match(/```json\n([^`]+)```/);

    expect(readShareFile(example).timetable.events).toMatchObject([{ location: '104', alerts: [{ offsetMin: 10 }] }]);
  });

  test('without date keys runs every week', () => {
    expect(readWith().timetable).toMatchObject({
      ...NO_SCHOOL_YEAR,
      periodPlan: { daySchedules: [] },
      events: [EVERY_WEEK],
    });
  });

  test('gives a bound event the times of its day’s schedule', () => {
    const daySchedules = [{ days: [1], periods: [{ index: 2, ...parseRange('9:27-10:04') }] }];

    expect(readWith({ periodPlan: { daySchedules } }).timetable.events[0]).toMatchObject(parseRange('9:27-10:04'));
  });

  test.each([null, undefined])('in clock mode may have %s as its plan', (periodPlan) => {
    const file = buildShareFile({ timetable: { mode: 'clock' }, event: { startPeriod: null, endPeriod: null } });

    expect(readShareFile(JSON.stringify({ ...file, periodPlan })).timetable.periodPlan).toBeNull();
  });

  test.each([
    ['a byte order mark', `\uFEFF${buildShareFileText()}`],
    ['CRLF line ends', buildShareFileText().replaceAll('\n', '\r\n')],
    ['no whitespace', JSON.stringify(buildShareFile())],
    ['a lower-case color', buildShareFileText({ event: { color: '#1b74cf' } })],
    ['a UTC offset', buildShareFileText({ event: { createdAt: '2027-01-04T17:00:00+09:00' } })],
    ['a repeated day', buildShareFileText({ timetable: { days: [1, 2, 2, 3, 4, 5] } })],
    ['unknown keys', buildShareFileText({ app: 1, timetable: { a: 1 }, periodPlan: { b: 1 }, event: { c: 1 } })],
  ])('reads the same with %s', (_name, text) => {
    expect(readShareFile(text)).toEqual(readWith());
  });

  test('gives a bound event the times of its periods', () => {
    const { events } = readWith({ event: parseRange('13:00-14:00') }).timetable;

    expect(events[0]).toMatchObject(parseRange('8:55-9:40'));
  });

  test('keeps the times of an event whose period does not exist', () => {
    const { events } = readWith({ event: { ...parseRange('15:07-15:52'), startPeriod: 9, endPeriod: 9 } }).timetable;

    expect(events[0]).toMatchObject({ ...parseRange('15:07-15:52'), startPeriod: 9 });
  });

  test('keeps visible hours that do not cover the plan', () => {
    expect(readWith({ timetable: { rangeEndMin: 600 } }).timetable.rangeEndMin).toBe(600);
  });
});

describe('an invalid file', () => {
  test.each([
    ['plain text', 'Milk, eggs, bread'],
    ['a truncated file', buildShareFileText().slice(0, -20)],
  ])('such as %s is called invalid JSON', (_name, text) => {
    expect(readShareFile(text).cause).toMatch('its text isn’t valid JSON');
  });

  test.each(['{"name":"sketchweek"}', '{"formatVersion":"1"}', 'null'])('such as %s lacks the version', (text) => {
    expect(readShareFile(text).cause).toMatch('no “formatVersion” number');
  });

  test('is called empty if it has no content', () => {
    expect(readShareFile('\uFEFF\n').cause).toBe('The file is empty.');
  });

  test.each([
    [{ event: { endMin: 536 } }, 'Event 1, “endMin”: End at least 5 minutes after the start'],
    [{ event: { title: undefined } }, 'Event 1, “title”: Missing'],
    [{ event: { color: 'blue' } }, 'Event 1, “color”: Enter a color like #1B74CF'],
    [{ timetable: { name: 'x'.repeat(41) } }, '“name”: Use at most 40 characters'],
    [{ periodPlan: { count: 1e15 } }, '“periodPlan.count”: Enter at most 15 periods'],
    [{ timetable: { rotationWeekCount: 2 } }, '“rotationStartDate”: A rotation needs a start date'],
    [{ event: { weeks: [1] } }, '“events”: An event runs in a week that the rotation doesn’t have'],
    [{ event: { skippedDates: ['2027-02-30'] } }, 'Event 1, “skippedDates.0”: Invalid ISO date'],
    [{ periodPlan: null }, '“periodPlan”: Missing'],
    [{ periodPlan: { firstStartMin: 1400 } }, '“periodPlan”: Period 1 would end after midnight'],
  ])('with %j has the cause %j', (overrides, cause) => {
    expect(readWith(overrides)).toEqual({ status: 'invalid', cause });
  });

  test('with 1,001 events names the limit', () => {
    const events = Array(1001).fill(buildShareFile().events[0]);

    expect(readWith({ events }).cause).toMatch('up to 1,000 events');
  });
});

test('a newer format version is recognized whatever else the file holds', () => {
  expect(readShareFile('{"formatVersion":2}')).toEqual({ status: 'newerVersion' });
});
