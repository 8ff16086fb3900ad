import { applyPeriodPlan, isUnassigned } from './periodBinding';
import type { PeriodPlan } from './periodPlan';
import type { Timetable } from './timetable';

/** Counts of events. Each event is in one count at most. */
export type RebuildSummary = { movedCount: number; unassignedCount: number; reboundCount: number };

/** What `applyPeriodPlan(timetable, plan)` does to the events. */
export const summarizeRebuild = (timetable: Timetable, plan: PeriodPlan): RebuildSummary => {
  const rebuiltEvents = applyPeriodPlan(timetable, plan).events;
  const summary = { movedCount: 0, unassignedCount: 0, reboundCount: 0 };

  timetable.events.forEach((event, index) => {
    const wasUnassigned = isUnassigned(event, timetable.periodPlan);
    const willBeUnassigned = isUnassigned(event, plan);
    if (willBeUnassigned && !wasUnassigned) summary.unassignedCount++;
    else if (wasUnassigned && !willBeUnassigned) summary.reboundCount++;
    else if (rebuiltEvents[index] !== event) summary.movedCount++;
  });
  return summary;
};

/** One sentence for each count above 0, in the user's words. */
export const describeRebuild = ({ movedCount, unassignedCount, reboundCount }: RebuildSummary): string[] =>
  [
    { count: movedCount, singular: 'moves to its new time', plural: 'move to their new times' },
    {
      count: unassignedCount,
      singular: 'becomes “Unassigned period” and keeps its time',
      plural: 'become “Unassigned period” and keep their times',
    },
    { count: reboundCount, singular: 'returns to its period', plural: 'return to their periods' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, singular, plural }) => (count === 1 ? `1 event ${singular}.` : `${count} events ${plural}.`));
