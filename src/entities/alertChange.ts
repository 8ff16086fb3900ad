import { hasEnabledAlerts } from './alertPlan';
import type { TimetableEvent } from './event';
import { hasSameJson } from './jsonEquality';
import type { Timetable } from './timetable';

// These list what to ignore, so that a field added later counts as relevant.
const IGNORED_TIMETABLE_FIELDS = new Set(['events', 'zoomRanges', 'showPeriods', 'locked', 'sortIndex', 'updatedAt']);
const IGNORED_EVENT_FIELDS = new Set(['notes']);

const hasSameFields = <Value extends object>(first: Value, second: Value, ignoredFields: Set<string>): boolean =>
  first === second ||
  (Object.keys(first) as (keyof Value & string)[]).every(
    (field) => ignoredFields.has(field) || hasSameJson(first[field], second[field]),
  );

const hasSameItems = <Item>(first: Item[], second: Item[], isSame: (first: Item, second: Item) => boolean): boolean =>
  first.length === second.length &&
  first.every((item, index) => second[index] !== undefined && isSame(item, second[index]));

const listAlertEvents = ({ events }: Timetable): TimetableEvent[] => events.filter(({ alerts }) => alerts.length > 0);

const hasSameAlerts = (first: Timetable, second: Timetable): boolean =>
  first === second ||
  (hasSameFields(first, second, IGNORED_TIMETABLE_FIELDS) &&
    hasSameItems(listAlertEvents(first), listAlertEvents(second), (firstEvent, secondEvent) =>
      hasSameFields(firstEvent, secondEvent, IGNORED_EVENT_FIELDS),
    ));

/** Whether a change can alter a notification. It runs on every edit, and compares unchanged values by identity. */
export const affectsAlerts = (before: Timetable[], after: Timetable[]): boolean =>
  before !== after && !hasSameItems(before.filter(hasEnabledAlerts), after.filter(hasEnabledAlerts), hasSameAlerts);
