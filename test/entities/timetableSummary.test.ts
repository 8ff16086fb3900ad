import { formatTimetableSummary } from '../../src/entities/timetableSummary';
import { buildEvent, buildLesson, buildPeriodTimetable, buildTimetable } from '../builders';

describe('formatTimetableSummary', () => {
  it('gives the days, the hours and the event count', () => {
    const timetable = buildTimetable({ events: [buildEvent(), buildEvent()] });

    expect(formatTimetableSummary(timetable, 1, true)).toBe('Mon–Fri · 8:00–18:00 · 2 events');
  });

  it('gives the period count in period display', () => {
    const timetable = buildPeriodTimetable({ events: [buildLesson(1, 1)] });

    expect(formatTimetableSummary(timetable, 1, true)).toBe('Mon–Fri · 6 periods · 1 event');
  });

  it('calls the hours from midnight to midnight "All day"', () => {
    const timetable = buildTimetable({ rangeStartMin: 0, rangeEndMin: 1440 });

    expect(formatTimetableSummary(timetable, 1, false)).toBe('Mon–Fri · All day · No events');
  });

  it('follows the 12-hour format', () => {
    expect(formatTimetableSummary(buildTimetable(), 1, false)).toBe('Mon–Fri · 8:00 AM–6:00 PM · No events');
  });
});
