import { createRotationLookup, formatRotationWeek } from '../../src/entities/rotation';
import { buildTimetable } from '../builders';

const AUTUMN_BREAK = { name: 'Autumn break', firstDate: '2026-10-26', lastDate: '2026-10-30' };
const buildRotation = (overrides = {}) =>
  buildTimetable({ rotationWeekCount: 2, rotationStartDate: '2026-10-19', ...overrides });
const listWeekNames = (timetable, dates) => dates.map(createRotationLookup(timetable)).map(formatRotationWeek).join('');

it('follows week A of 2026-12-28 with week B, across the year’s 53rd week', () => {
  const timetable = buildRotation({ rotationStartDate: '2026-12-28' });

  expect(listWeekNames(timetable, ['2026-12-28', '2027-01-03', '2027-01-04', '2027-01-11'])).toBe('AABA');
});

it('runs backward before its start date', () => {
  expect(listWeekNames(buildRotation({ rotationWeekCount: 3 }), ['2026-10-18', '2026-10-11'])).toBe('CB');
});

describe('over a week off', () => {
  it('goes on counting by default', () => {
    expect(listWeekNames(buildRotation({ daysOff: [AUTUMN_BREAK] }), ['2026-11-02'])).toBe('A');
  });

  it('pauses with the option', () => {
    expect(listWeekNames(buildRotation({ daysOff: [AUTUMN_BREAK], pausesRotation: true }), ['2026-11-02'])).toBe('B');
  });

  it('pauses before its start date too', () => {
    const timetable = buildRotation({ rotationStartDate: '2026-11-02', daysOff: [AUTUMN_BREAK], pausesRotation: true });

    expect(listWeekNames(timetable, ['2026-10-19', '2026-11-02'])).toBe('BA');
  });

  it('still pauses for Monday to Friday once Saturday is shown', () => {
    const timetable = buildRotation({ days: [1, 2, 3, 4, 5, 6], daysOff: [AUTUMN_BREAK], pausesRotation: true });

    expect(listWeekNames(timetable, ['2026-11-02'])).toBe('B');
  });

  it('pauses for all visible days of a week from Sunday to Thursday', () => {
    const daysOff = [{ ...AUTUMN_BREAK, firstDate: '2026-10-25', lastDate: '2026-10-29' }];
    const fields = { days: [0, 1, 2, 3, 4], rotationStartDate: '2026-10-18', daysOff, pausesRotation: true };

    expect(listWeekNames(buildRotation(fields), ['2026-11-01'])).toBe('B');
  });

  it('does not pause for a week with one school day', () => {
    const daysOff = [{ ...AUTUMN_BREAK, lastDate: '2026-10-29' }];

    expect(listWeekNames(buildRotation({ daysOff, pausesRotation: true }), ['2026-11-02'])).toBe('A');
  });
});
