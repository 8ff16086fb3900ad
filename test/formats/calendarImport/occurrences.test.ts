import { EVERY_WEEK } from '../../../src/entities/recurrence';
import { parseRange } from '../../builders';
import {
  ART_ENTRY,
  buildCalendar,
  buildEntry,
  findCandidate,
  listImportedDates,
  listImportedTimes,
  readSchedule,
  readText,
} from './calendarBuilders';

const THREE_WEEKS = buildEntry('RRULE:FREQ=WEEKLY;COUNT=3');

const buildSingle = (date, ...lines) => buildEntry(`UID:${date}`, `DTSTART:${date}T090000`, ...lines);

describe('single occurrences', () => {
  test('on the same weekday and time become one weekly event that skips the other weeks', async () => {
    const { candidates } = await readSchedule(
      buildSingle('20270322'),
      buildSingle('20270301'),
      buildSingle('20270308'),
    );

    expect(candidates).toMatchObject([
      { firstDate: '2027-03-01', lastDate: '2027-03-22', skippedDates: ['2027-03-15'], isOneOff: false },
    ]);
  });

  test('that do not repeat are one-offs on their date', async () => {
    const schedule = await readSchedule(buildEntry(), ART_ENTRY);

    expect(findCandidate(schedule, 'Math')).toMatchObject({
      firstDate: '2027-03-01',
      lastDate: '2027-03-01',
      isOneOff: true,
    });
  });

  test('in different rooms keep the usual room, with a notice', async () => {
    const schedule = await readSchedule(
      buildSingle('20270301', 'LOCATION:Hall'),
      buildSingle('20270308', 'LOCATION:104'),
      buildSingle('20270315', 'LOCATION:104'),
    );

    expect(schedule).toMatchObject({
      candidates: [{ location: '104' }],
      notices: ['Where the location or notes change between dates, the usual ones are kept: “Math”.'],
    });
  });

  test('all become weekly events in a file of one week', async () => {
    const schedule = await readSchedule(buildSingle('20270301'), buildSingle('20270307'));

    expect(schedule).toMatchObject({
      candidates: Array(2).fill({ ...EVERY_WEEK, isOneOff: false }),
      notices: ['This file covers one week, so its events repeat every week.'],
    });
  });
});

describe('an entry with RECURRENCE-ID', () => {
  test('moves one occurrence', async () => {
    const override = buildEntry('RECURRENCE-ID:20270308T090000', 'DTSTART:20270309T110000');

    expect(listImportedTimes(await readSchedule(THREE_WEEKS, override))).toEqual([
      '2027-03-01 9:00–10:00',
      '2027-03-09 11:00–12:00',
      '2027-03-15 9:00–10:00',
    ]);
  });

  test('cancels one occurrence', async () => {
    const override = buildEntry('RECURRENCE-ID:20270308T090000', 'DTSTART', 'STATUS:CANCELLED');

    expect(listImportedDates(await readSchedule(THREE_WEEKS, override))).toEqual(['2027-03-01', '2027-03-15']);
  });

  test('stays in the weekly event if its times are the same', async () => {
    const override = buildEntry('RECURRENCE-ID:20270308T090000', 'DTSTART:20270308T090000', 'DESCRIPTION:Test');

    const { candidates } = await readSchedule(buildEntry('RRULE:FREQ=WEEKLY'), override);

    expect(candidates).toMatchObject([{ lastDate: null, skippedDates: [] }]);
  });

  test('leaves an entry with another UID alone', async () => {
    const override = buildEntry('UID:other', 'RECURRENCE-ID:20270308T090000', 'STATUS:CANCELLED');

    expect(listImportedDates(await readSchedule(THREE_WEEKS, override))).toHaveLength(3);
  });

  test('gives a notice if it changes all earlier dates', async () => {
    const override = buildEntry('RECURRENCE-ID;RANGE=THISANDPRIOR:20270308T090000', 'DTSTART:20270308T110000');

    expect((await readSchedule(THREE_WEEKS, override)).notices).toEqual([
      'A change to all earlier dates was applied to the last one only: “Math”.',
    ]);
  });
});

describe('midnight', () => {
  const readNight = (duration) =>
    readSchedule(buildEntry('DTSTART:20270307T220000', `DURATION:${duration}`, 'RRULE:FREQ=WEEKLY;COUNT=2'));

  test('splits an overnight event', async () => {
    expect(listImportedTimes(await readNight('PT8H'))).toEqual([
      '2027-03-07 22:00–24:00',
      '2027-03-08 0:00–6:00',
      '2027-03-14 22:00–24:00',
      '2027-03-15 0:00–6:00',
    ]);
  });

  test('can be the end of an event', async () => {
    expect((await readNight('PT2H')).candidates).toMatchObject([parseRange('22:00-24:00')]);
  });

  test('leaves out a part that is too short', async () => {
    expect((await readNight('PT2H1M')).omissions).toMatchObject([
      { reason: 'Its part on this side of midnight is shorter than 5 minutes' },
    ]);
  });
});

describe('once the dates have passed', () => {
  const text = buildCalendar(THREE_WEEKS, buildSingle('20270319', 'SUMMARY:Exam'));

  test('weekly events lose their dates, with a notice', async () => {
    const { schedule } = await readText(text, { today: '2027-03-20' });

    expect(findCandidate(schedule, 'Math')).toMatchObject(EVERY_WEEK);
    expect(schedule.notices).toEqual([
      'All the dates in this file have passed, so its weekly pattern is imported without them.',
    ]);
  });

  test('a one-off keeps its date', async () => {
    const { schedule } = await readText(text, { today: '2027-03-20' });

    expect(listImportedDates(schedule, 'Exam')).toEqual(['2027-03-19']);
  });

  test('except for today, the dates stay', async () => {
    const { schedule } = await readText(text, { today: '2027-03-19' });

    expect(listImportedDates(schedule)).toHaveLength(3);
  });
});

test('an entry that the file repeats is imported once', async () => {
  expect((await readSchedule(THREE_WEEKS, THREE_WEEKS)).candidates).toHaveLength(1);
});
