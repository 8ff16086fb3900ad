import { listDisplayedHours, moveZoomStart, suggestZoomRange } from '../../src/entities/zoomEditing';
import { buildEvent, buildPeriodTimetable, buildTimetable, buildZoomRange, parseRange, parseTime } from '../builders';

describe('listDisplayedHours', () => {
  it('rounds the visible range out to whole hours', () => {
    const timetable = buildTimetable({ rangeStartMin: 510, rangeEndMin: 570 });

    expect(listDisplayedHours(timetable)).toEqual([parseRange('8:00-9:00'), parseRange('9:00-10:00')]);
  });

  it('ends with the last period in period display', () => {
    expect(listDisplayedHours(buildPeriodTimetable()).at(-1)).toEqual(parseRange('13:00-14:00'));
  });
});

describe('suggestZoomRange', () => {
  it('starts at the first hour of an empty timetable', () => {
    expect(suggestZoomRange(buildTimetable())).toEqual(buildZoomRange('8:00-10:00'));
  });

  it('starts at the hour with the most events', () => {
    const events = ['9:00-10:00', '14:00-14:20', '14:30-15:00'].map((range) => buildEvent(parseRange(range)));

    expect(suggestZoomRange(buildTimetable({ events }))).toEqual(buildZoomRange('14:00-16:00'));
  });

  it('ignores events on hidden days', () => {
    const events = [buildEvent({ day: 0, ...parseRange('14:00-15:00') })];

    expect(suggestZoomRange(buildTimetable({ events }))).toEqual(buildZoomRange('8:00-10:00'));
  });

  it('ends where an existing range starts', () => {
    const timetable = buildTimetable({ zoomRanges: [buildZoomRange('9:00-11:00')] });

    expect(suggestZoomRange(timetable)).toEqual(buildZoomRange('8:00-9:00'));
  });

  it('returns null when every displayed hour is zoomed', () => {
    expect(suggestZoomRange(buildTimetable({ zoomRanges: [buildZoomRange('8:00-18:00')] }))).toBeNull();
  });
});

describe('moveZoomStart', () => {
  const range = buildZoomRange('9:00-11:00');
  const maxEndMin = parseTime('18:00');

  it('keeps the end for a start before it', () => {
    expect(moveZoomStart(range, parseTime('10:00'), maxEndMin)).toEqual(buildZoomRange('10:00-11:00'));
  });

  it('keeps the duration for a start at the end', () => {
    expect(moveZoomStart(range, parseTime('11:00'), maxEndMin)).toEqual(buildZoomRange('11:00-13:00'));
  });

  it('clamps the end to maxEndMin', () => {
    expect(moveZoomStart(range, parseTime('17:00'), maxEndMin)).toEqual(buildZoomRange('17:00-18:00'));
  });
});
