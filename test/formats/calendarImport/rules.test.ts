import fc from 'fast-check';
import ICAL from 'ical.js';

import { getDayOfDate, shiftDate } from '../../../src/entities/isoDate';
import { WEEKDAY_CODES } from '../../../src/formats/calendarImport/repeatRule';
import { parseRange } from '../../builders';
import { ART_ENTRY, buildEntry, findCandidate, listImportedDates, readSchedule } from './calendarBuilders';

const readRule = (rule, ...lines) => readSchedule(buildEntry(`RRULE:${rule}`, ...lines), ART_ENTRY);

test('a weekly rule becomes one event with its texts and dates', async () => {
  const schedule = await readRule('FREQ=WEEKLY;COUNT=3', 'LOCATION:Room 1\\, east', 'DESCRIPTION:Bring\\na ruler');

  expect(findCandidate(schedule, 'Math')).toEqual({
    title: 'Math',
    day: 1,
    ...parseRange('9:00-10:00'),
    location: 'Room 1, east',
    notes: 'Bring\na ruler',
    weeks: null,
    firstDate: '2027-03-01',
    lastDate: '2027-03-15',
    skippedDates: [],
    isOneOff: false,
  });
});

test.each([
  ['COUNT covers all the days of BYDAY', 'FREQ=WEEKLY;BYDAY=MO,WE;COUNT=3', ['03-01', '03-03', '03-08']],
  ['UNTIL as a date includes that day', 'FREQ=WEEKLY;UNTIL=20270308', ['03-01', '03-08']],
  ['UNTIL before the start time excludes that day', 'FREQ=WEEKLY;UNTIL=20270315T000000', ['03-01', '03-08']],
  ['a start on a day outside BYDAY is no occurrence', 'FREQ=WEEKLY;BYDAY=TH;COUNT=2', ['03-04', '03-11']],
  ['a daily rule keeps to BYDAY', 'FREQ=DAILY;BYDAY=MO,FR;COUNT=3', ['03-01', '03-05', '03-08']],
  ['weeks begin on Monday by default', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;COUNT=3', ['03-01', '03-07', '03-15']],
  ['WKST begins the week', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;WKST=SU;COUNT=3', ['03-01', '03-14', '03-15']],
  ['a rule may have lower case and spaces', 'freq=weekly; byday=mo, we; count=2;', ['03-01', '03-03']],
])('%s', async (_name, rule, expectedDates) => {
  expect(listImportedDates(await readRule(rule))).toEqual(expectedDates.map((date) => `2027-${date}`));
});

test.each(['FREQ=WEEKLY', 'FREQ=WEEKLY;COUNT=999999999', 'FREQ=WEEKLY;UNTIL=99991231T235959Z'])(
  '%s has no last date',
  async (rule) => {
    expect(findCandidate(await readRule(rule), 'Math').lastDate).toBeNull();
  },
);

test('a rule that ends in many years keeps its last date', async () => {
  expect(findCandidate(await readRule('FREQ=WEEKLY;UNTIL=20400101'), 'Math').lastDate).toBe('2039-12-26');
});

test('EXDATE skips its dates, whether listed, repeated or without a time', async () => {
  const schedule = await readRule(
    'FREQ=WEEKLY;COUNT=6',
    'EXDATE:20270308T090000,20270315T090000',
    'EXDATE;VALUE=DATE:20270329',
  );

  expect(findCandidate(schedule, 'Math').skippedDates).toEqual(['2027-03-08', '2027-03-15', '2027-03-29']);
});

test('an EXDATE that matches no occurrence is not kept', async () => {
  const schedule = await readRule('FREQ=WEEKLY;COUNT=6', 'EXDATE:20260101T090000,20270309T090000');

  expect(findCandidate(schedule, 'Math').skippedDates).toEqual([]);
});

test('RDATE on the weekday of the rule extends its event', async () => {
  const schedule = await readRule('FREQ=WEEKLY;COUNT=2', 'RDATE:20270322T090000');

  expect(findCandidate(schedule, 'Math')).toMatchObject({ lastDate: '2027-03-22', skippedDates: ['2027-03-15'] });
});

test.each(['20270305T130000/PT2H', '20270305T130000/20270305T150000'])(
  'the RDATE period %s has its own times',
  async (period) => {
    const { candidates } = await readRule('FREQ=WEEKLY', `RDATE;VALUE=PERIOD:${period}`);

    expect(candidates.at(-1)).toMatchObject({ day: 5, ...parseRange('13:00-15:00'), isOneOff: true });
  },
);

test('the imported dates are those that ical.js expands, for any two rules', async () => {
  const entryArbitrary = fc
    .record({
      startDate: fc.nat(20).map((dayCount) => shiftDate('2027-03-01', dayCount)),
      frequency: fc.constantFrom('WEEKLY', 'DAILY'),
      interval: fc.integer({ min: 1, max: 7 }),
      otherDays: fc.option(fc.subarray(WEEKDAY_CODES)),
      weekStart: fc.constantFrom(...WEEKDAY_CODES),
      end: fc.constantFrom('COUNT=1', 'COUNT=5', 'UNTIL=20270601T090000', 'UNTIL=20271231T000000'),
    })
    .map(({ startDate, frequency, interval, otherDays, weekStart, end }) => {
      const byDay = otherDays ? `;BYDAY=${[...new Set([WEEKDAY_CODES[getDayOfDate(startDate)], ...otherDays])]}` : '';
      return { startDate, rule: `FREQ=${frequency};INTERVAL=${interval};WKST=${weekStart};${end}${byDay}` };
    });
  const listExpectedDates = ({ startDate, rule }) => {
    const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateTimeString(`${startDate}T09:00:00`));
    const dates = [];
    for (let start = iterator.next(); start; start = iterator.next()) dates.push(String(start).slice(0, 10));
    return dates;
  };
  const toEntry = (title, { startDate, rule }) =>
    buildEntry(`SUMMARY:${title}`, `DTSTART:${startDate.replaceAll('-', '')}T090000`, `RRULE:${rule}`);

  await fc.assert(
    fc.asyncProperty(entryArbitrary, entryArbitrary, async (first, second) => {
      const schedule = await readSchedule(toEntry('Math', first), toEntry('Gym', second), ART_ENTRY);

      expect([listImportedDates(schedule), listImportedDates(schedule, 'Gym')]).toEqual(
        [first, second].map(listExpectedDates),
      );
    }),
  );
});
