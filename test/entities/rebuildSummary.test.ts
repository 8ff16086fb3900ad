import { describeRebuild, summarizeRebuild } from '../../src/entities/rebuildSummary';
import { buildEvent, buildLesson, buildPeriodPlan, buildPeriodTimetable } from '../builders';

const NO_CHANGES = { movedCount: 0, unassignedCount: 0, reboundCount: 0 };

describe('summarizeRebuild', () => {
  it('counts the bound events whose times change', () => {
    const timetable = buildPeriodTimetable({ events: [buildLesson(1, 1), buildLesson(4, 4), buildEvent()] });

    expect(summarizeRebuild(timetable, buildPeriodPlan({ lunchLen: 60 }))).toEqual({ ...NO_CHANGES, movedCount: 1 });
  });

  it('counts the events whose period is removed', () => {
    const timetable = buildPeriodTimetable({ events: [buildLesson(4, 4), buildLesson(4, 5), buildLesson(6, 6)] });

    expect(summarizeRebuild(timetable, buildPeriodPlan({ count: 4 }))).toEqual({ ...NO_CHANGES, unassignedCount: 2 });
  });

  it('counts an event whose period returns as rebound, not as moved', () => {
    const timetable = buildPeriodTimetable({ periodPlan: buildPeriodPlan({ count: 4 }), events: [buildLesson(6, 6)] });

    expect(summarizeRebuild(timetable, buildPeriodPlan({ classLen: 50 }))).toEqual({ ...NO_CHANGES, reboundCount: 1 });
  });

  it('does not count an event that stays unassigned', () => {
    const timetable = buildPeriodTimetable({ periodPlan: buildPeriodPlan({ count: 4 }), events: [buildLesson(6, 6)] });

    expect(summarizeRebuild(timetable, buildPeriodPlan({ count: 5 }))).toEqual(NO_CHANGES);
  });
});

describe('describeRebuild', () => {
  it('gives no sentence when no event changes', () => {
    expect(describeRebuild(NO_CHANGES)).toEqual([]);
  });

  it('gives one sentence for each kind of change', () => {
    expect(describeRebuild({ movedCount: 3, unassignedCount: 1, reboundCount: 2 })).toEqual([
      '3 events move to their new times.',
      '1 event becomes “Unassigned period” and keeps its time.',
      '2 events return to their periods.',
    ]);
  });
});
