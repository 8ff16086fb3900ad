import { parseRange } from '../../builders';
import { ART_ENTRY, buildEntry, listImportedDates, listImportedTimes, readSchedule } from './calendarBuilders';

const FOUR_WEEKS = buildEntry('RRULE:FREQ=WEEKLY;COUNT=4', 'LOCATION:104');
const ENDLESS = buildEntry('RRULE:FREQ=WEEKLY', 'LOCATION:104');

/** Overrides the 9:00 occurrence on `date` and all later ones. It keeps their start unless `lines` has a DTSTART. */
const buildRangeOverride = (date, ...lines) =>
  buildEntry(
    `RECURRENCE-ID;RANGE=THISANDFUTURE:${date}T090000`,
    lines.find((line) => line.startsWith('DTSTART')) ?? `DTSTART:${date}T090000`,
    ...lines.filter((line) => !line.startsWith('DTSTART')),
  );

const TUESDAY_OVERRIDE = buildRangeOverride('20270308', 'DTSTART:20270309T110000');

describe('an override with RANGE=THISANDFUTURE', () => {
  test('moves its own and all later occurrences', async () => {
    expect(listImportedTimes(await readSchedule(FOUR_WEEKS, TUESDAY_OVERRIDE))).toEqual([
      '2027-03-01 9:00–10:00',
      '2027-03-09 11:00–12:00',
      '2027-03-16 11:00–12:00',
      '2027-03-23 11:00–12:00',
    ]);
  });

  test('moves occurrences to an earlier day', async () => {
    const override = buildRangeOverride('20270315', 'DTSTART:20270312T080000');

    expect(listImportedTimes(await readSchedule(FOUR_WEEKS, override)).slice(2)).toEqual([
      '2027-03-12 8:00–9:00',
      '2027-03-19 8:00–9:00',
    ]);
  });

  test.each([
    ['DURATION:PT2H', parseRange('9:00-11:00')],
    ['SUMMARY:Algebra', { title: 'Algebra' }],
    ['LOCATION:Hall', { location: 'Hall' }],
  ])('gives the later occurrences its %s', async (line, expectedFields) => {
    const { candidates } = await readSchedule(FOUR_WEEKS, buildRangeOverride('20270315', line));

    expect(candidates).toMatchObject([
      { firstDate: '2027-03-15', lastDate: '2027-03-22', ...expectedFields },
      { lastDate: '2027-03-08', title: 'Math', location: '104', ...parseRange('9:00-10:00') },
    ]);
  });

  test('that changes only the notes starts them on its own date', async () => {
    const override = buildRangeOverride('20270315', 'LOCATION:104', 'DESCRIPTION:Bring a ruler');

    expect((await readSchedule(FOUR_WEEKS, override)).candidates).toMatchObject([
      { firstDate: '2027-03-15', notes: 'Bring a ruler' },
      { lastDate: '2027-03-08', notes: '' },
    ]);
  });

  test('ends an endless rule and starts another', async () => {
    const override = buildRangeOverride('20270315', 'DTSTART:20270316T090000');

    expect((await readSchedule(ENDLESS, override)).candidates).toMatchObject([
      { day: 1, firstDate: '2027-03-01', lastDate: '2027-03-08' },
      { day: 2, firstDate: '2027-03-16', lastDate: null, skippedDates: [] },
    ]);
  });

  test('applies more than two years ahead', async () => {
    const override = buildRangeOverride('20310303', 'DTSTART:20310304T090000');

    expect((await readSchedule(ENDLESS, override)).candidates).toMatchObject([
      { lastDate: '2031-02-24' },
      { firstDate: '2031-03-04', lastDate: null },
    ]);
  });

  test('moves the last date of a rule that ends in many years', async () => {
    const seriesEntry = buildEntry('RRULE:FREQ=WEEKLY;UNTIL=20310303');

    expect((await readSchedule(seriesEntry, TUESDAY_OVERRIDE)).candidates.at(-1).lastDate).toBe('2031-03-04');
  });

  test('moves each weekday of the rule', async () => {
    const seriesEntry = buildEntry('RRULE:FREQ=WEEKLY;BYDAY=MO,TH;COUNT=4');

    expect(listImportedDates(await readSchedule(seriesEntry, TUESDAY_OVERRIDE))).toEqual([
      '2027-03-01',
      '2027-03-04',
      '2027-03-09',
      '2027-03-12',
    ]);
  });

  test('moves a later RDATE by the same difference', async () => {
    const seriesEntry = buildEntry('RDATE:20270308T090000,20270318T140000');

    expect(listImportedTimes(await readSchedule(seriesEntry, TUESDAY_OVERRIDE)).at(-1)).toBe('2027-03-19 16:00–17:00');
  });

  test('of an RDATE measures the difference from the time of that RDATE', async () => {
    const seriesEntry = buildEntry('RRULE:FREQ=WEEKLY;COUNT=2', 'RDATE:20270304T140000');
    const override = buildEntry('RECURRENCE-ID;RANGE=THISANDFUTURE:20270304T140000', 'DTSTART:20270304T150000');

    expect(listImportedTimes(await readSchedule(seriesEntry, override)).at(-1)).toBe('2027-03-08 10:00–11:00');
  });

  test.each([
    'RECURRENCE-ID;RANGE=THISANDFUTURE:20270308T140000Z',
    'RECURRENCE-ID;VALUE=DATE;RANGE=THISANDFUTURE:20270308',
    'RECURRENCE-ID;range=ThisAndFuture:20270308T090000',
  ])('is read from %s', async (line) => {
    const schedule = await readSchedule(FOUR_WEEKS, buildEntry(line, 'DTSTART:20270308T110000'));

    expect(listImportedTimes(schedule).at(-1)).toBe('2027-03-22 11:00–12:00');
  });

  test('applies up to the next one, in any file order', async () => {
    const laterOverride = buildRangeOverride('20270322', 'DTSTART:20270322T080000');

    expect(listImportedTimes(await readSchedule(laterOverride, ENDLESS, TUESDAY_OVERRIDE)).slice(2, 5)).toEqual([
      '2027-03-16 11:00–12:00',
      '2027-03-22 8:00–9:00',
      '2027-03-29 8:00–9:00',
    ]);
  });

  test('leaves an entry with another UID unchanged', async () => {
    expect(listImportedDates(await readSchedule(ENDLESS, TUESDAY_OVERRIDE, ART_ENTRY), 'Art')).toContain('2027-03-16');
  });
});

describe('after an override with RANGE=THISANDFUTURE', () => {
  test('EXDATE skips an occurrence by its original date', async () => {
    const seriesEntry = buildEntry('RRULE:FREQ=WEEKLY;COUNT=4', 'EXDATE:20270315T090000');

    expect(listImportedDates(await readSchedule(seriesEntry, TUESDAY_OVERRIDE))).toEqual([
      '2027-03-01',
      '2027-03-09',
      '2027-03-23',
    ]);
  });

  test('a single override keeps its own time', async () => {
    const override = buildEntry('RECURRENCE-ID:20270315T090000', 'DTSTART:20270318T150000');

    expect(listImportedTimes(await readSchedule(FOUR_WEEKS, TUESDAY_OVERRIDE, override)).slice(2)).toEqual([
      '2027-03-18 15:00–16:00',
      '2027-03-23 11:00–12:00',
    ]);
  });

  test('a single override in a third room stays in the later event', async () => {
    const override = buildEntry('RECURRENCE-ID:20270329T090000', 'DTSTART:20270329T090000', 'LOCATION:Lab');

    const { candidates } = await readSchedule(ENDLESS, buildRangeOverride('20270315', 'LOCATION:Hall'), override);

    expect(candidates).toMatchObject([
      { location: 'Hall', skippedDates: [] },
      { location: '104', lastDate: '2027-03-08' },
    ]);
  });
});

describe('a cancelled override with RANGE=THISANDFUTURE', () => {
  const cancellation = buildRangeOverride('20270315', 'DTSTART', 'STATUS:CANCELLED');

  test('ends the series', async () => {
    expect((await readSchedule(ENDLESS, cancellation)).candidates).toMatchObject([{ lastDate: '2027-03-08' }]);
  });

  test('is listed as an omission of the later dates', async () => {
    expect((await readSchedule(ENDLESS, cancellation)).omissions).toEqual([
      { source: '“Math” on Mon 15 Mar 2027 and later', reason: 'It’s cancelled' },
    ]);
  });
});

test('an entry with more than 100 range overrides is left out', async () => {
  const { omissions } = await readSchedule(ENDLESS, ...Array(101).fill(TUESDAY_OVERRIDE));

  expect(omissions).toMatchObject([{ reason: 'It changes more than 100 times' }]);
});
