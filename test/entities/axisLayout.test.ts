import { createTimeAxis, getMinimumAxisHeight } from '../../src/entities/axisLayout';
import { buildEvent, buildPeriodPlan, buildPeriodTimetable, buildTimetable, parseRange } from '../builders';

const listRows = (timetable, kind) => createTimeAxis(timetable, 660).rows.filter((row) => row.kind === kind);

describe('in clock display', () => {
  it('needs 32 points an hour', () => {
    expect(getMinimumAxisHeight(buildTimetable())).toBe(320);
  });

  it('makes a zoomed hour taller by its scale', () => {
    const timetable = buildTimetable({ zoomRanges: [{ ...parseRange('9:00-10:00'), scale: 2 }] });

    expect(listRows(timetable, 'clock').slice(0, 3)).toMatchObject([{ height: 60 }, { height: 120 }, { height: 60 }]);
  });
});

describe('in period display', () => {
  it('needs 44 points a period', () => {
    const periodPlan = buildPeriodPlan({ count: 10, breakLen: 0, lunchAfter: null });

    expect(getMinimumAxisHeight(buildPeriodTimetable({ periodPlan }))).toBe(440);
  });

  it('has a lunch row thinner than a period', () => {
    const [lunch] = listRows(buildPeriodTimetable(), 'lunch');
    const [period] = listRows(buildPeriodTimetable(), 'period');

    expect(lunch).toMatchObject(parseRange('10:35-11:15'));
    expect(lunch.height).toBeLessThan(period.height / 2);
  });

  it('has no extra row while every event lies within the periods', () => {
    expect(listRows(buildPeriodTimetable({ events: [buildEvent()] }), 'extra')).toEqual([]);
  });

  it('adds a row before and a row after the periods for the events there', () => {
    const events = [buildEvent(parseRange('7:15-7:45')), buildEvent(parseRange('15:00-16:00'))];

    expect(listRows(buildPeriodTimetable({ events }), 'extra')).toMatchObject([
      parseRange('7:15-8:00'),
      parseRange('13:50-16:00'),
    ]);
  });

  it('enlarges a break that holds an event', () => {
    const events = [buildEvent(parseRange('8:45-8:55'))];

    const [occupiedBreak, emptyBreak] = listRows(buildPeriodTimetable({ events }), 'break');

    expect(occupiedBreak.height).toBeGreaterThan(24);
    expect(emptyBreak.height).toBeLessThan(2);
  });

  it('makes a zoomed period taller by its scale', () => {
    const timetable = buildPeriodTimetable({ zoomRanges: [{ ...parseRange('8:00-9:00'), scale: 3 }] });

    const [first, second] = listRows(timetable, 'period');

    expect(first.height).toBeCloseTo(second.height * 3);
  });
});
