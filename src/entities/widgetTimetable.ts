import { z } from 'zod';

const timetableIdSchema = z.string().nullable();

/** The id of the timetable that each kind of widget shows. `lock` is the Next event widget. */
export const widgetTimetableSchema = z.object({
  week: timetableIdSchema,
  today: timetableIdSchema,
  lock: timetableIdSchema,
});

export type WidgetTimetable = z.infer<typeof widgetTimetableSchema>;
export type WidgetKind = keyof WidgetTimetable;

export const assignToAllWidgets = (timetableId: string | null): WidgetTimetable => ({
  week: timetableId,
  today: timetableId,
  lock: timetableId,
});
