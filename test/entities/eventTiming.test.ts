import { toDraft } from '../../src/entities/eventDraft';
import {
  bindNearestPeriods,
  eventTimingSchema,
  setEndPeriod,
  setEndTime,
  setStartPeriod,
  setStartTime,
} from '../../src/entities/eventTiming';
import { listPeriods } from '../../src/entities/periodPlan';
import { buildLesson, buildPeriodPlan, buildTiming, parseTime } from '../builders';

const periods = listPeriods(buildPeriodPlan());
const buildPeriodTiming = (startPeriod: number, endPeriod: number) =>
  toDraft(buildLesson(startPeriod, endPeriod)).timing;

describe('clock times', () => {
  it.each([
    ['9:00-10:30', '11:00', '11:00-12:30'],
    ['9:27-10:14', '10:00', '10:00-10:47'],
    ['9:00-10:00', '23:00', '23:00-24:00'],
    ['9:00-10:00', '23:30', '23:30-0:30'],
    ['23:30-0:30', '9:00', '9:00-10:00'],
  ])('keeps the duration of %s when the start becomes %s', (range, start, expectedRange) => {
    expect(setStartTime(buildTiming(range), parseTime(start))).toEqual(buildTiming(expectedRange));
  });

  it('keeps the exact start when the end changes', () => {
    expect(setEndTime(buildTiming('9:27-10:14'), parseTime('11:00'))).toEqual(buildTiming('9:27-11:00'));
  });

  it('reads an end at 0:00 as the end of the same day', () => {
    expect(setEndTime(buildTiming('22:00-23:00'), 0)).toEqual(buildTiming('22:00-24:00'));
  });

  it('unbinds the periods when a time changes', () => {
    expect(setEndTime(buildPeriodTiming(1, 1), parseTime('9:00'))).toEqual(buildTiming('8:00-9:00'));
  });

  it.each([
    ['9:00-9:04', false, 'End at least 5 minutes after the start'],
    ['9:00-9:00', true, 'End at least 5 minutes after the start'],
    ['22:00-6:00', false, 'End after the start, or split at midnight'],
    ['23:58-6:00', true, 'Leave at least 5 minutes on each side of midnight'],
  ])('rejects %s when isSplit is %s', (range, isSplit, expectedMessage) => {
    expect(eventTimingSchema.safeParse(buildTiming(range, { isSplit })).error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('periods', () => {
  it('keeps the period count when the start period changes', () => {
    expect(setStartPeriod(buildPeriodTiming(1, 2), 4, periods)).toEqual(buildPeriodTiming(4, 5));
  });

  it('ends no later than the last period', () => {
    expect(setStartPeriod(buildPeriodTiming(1, 2), 6, periods)).toEqual(buildPeriodTiming(6, 6));
  });

  it('keeps the start period when the end period changes', () => {
    expect(setEndPeriod(buildPeriodTiming(1, 1), 3, periods)).toEqual(buildPeriodTiming(1, 3));
  });

  it('binds an unassigned event to the chosen end period', () => {
    const unassigned = buildTiming('15:00-15:45', { startPeriod: 8, endPeriod: 8 });

    expect(setEndPeriod(unassigned, 5, periods)).toEqual(buildPeriodTiming(5, 5));
  });

  it.each([
    ['9:00-10:30', 2, 3],
    ['6:00-7:00', 1, 1],
    ['22:00-6:00', 6, 6],
  ])('binds %s to periods %i to %i', (range, startPeriod, endPeriod) => {
    expect(bindNearestPeriods(buildTiming(range), periods)).toEqual(buildPeriodTiming(startPeriod, endPeriod));
  });
});
