// Swift and Kotlin decode this format. docs/widgets.md describes it and the lookups.
import type { Day } from '../../entities/day';
import type { WidgetKind } from '../../entities/widgetTimetable';

export type SnapshotEvent = {
  title: string;
  /** Empty if the event has none. */
  location: string;
  color: string;
  textColor: string;
  day: Day;
  startMin: number;
  endMin: number;
  startLabel: string;
  /** "B204 · until 10:30", the second line of the event while it runs. */
  nowDetail: string;
  /** The block in the Week widget, as fractions of its column's width and height. */
  frame: { left: number; top: number; width: number; height: number };
};

export type LaterEvent = {
  /** The event is the first one of `days[dayIndex]`. */
  dayIndex: number;
  /** "Tomorrow 9:00", "Mon 9:00" or "2 Nov 9:00". */
  timeLabel: string;
  /** "tomorrow at 9:00", "on Monday at 9:00" or "on Monday 2 November at 9:00". */
  spokenTime: string;
};

/** Dates with the same weekday and the same events share one. */
export type SnapshotDay = {
  shortName: string;
  /** Whether the Week widget has a column for this date. */
  hasColumn: boolean;
  /** By start time. */
  events: SnapshotEvent[];
};

/** The texts that can differ between dates with the same events. Dates with the same texts share one. */
export type DateLabels = {
  /** Beside the name in the Week widget: "Wed", "Week A · Wed" or "Week A · Staff day · back Thursday". */
  weekCaption: string;
  /** "Autumn break · back Monday" or "Term starts 7 Sep". A date with a notice has no events. */
  notice: string | null;
  /** The first event after this date. */
  laterEvent: LaterEvent | null;
};

export type SnapshotTimetable = {
  id: string;
  name: string;
  locked: boolean;
  days: SnapshotDay[];
  /** For each date from `firstDate` on, its index in `days`. The length is a multiple of 7. */
  dayIndexes: number[];
  labels: DateLabels[];
  /** For each date from `firstDate` on, its index in `labels`. */
  labelIndexes: number[];
};

export type WidgetSnapshot = {
  version: 1;
  /** The first day of a week, as a Gregorian `yyyy-MM-dd`. */
  firstDate: string;
  /** Each is `null` or the id of an item of `timetables`. */
  timetableIds: Record<WidgetKind | 'voice', string | null>;
  timetables: SnapshotTimetable[];
};
