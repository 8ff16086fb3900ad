import { z } from 'zod';

import { alertCheckpointSchema } from './alertCheckpoint';
import { daySchema } from './day';
import { assignToAllWidgets, widgetTimetableSchema } from './widgetTimetable';

export const settingsSchema = z.object({
  weekStart: daySchema,
  /** `null` follows the device. */
  hour24: z.boolean().nullable(),
  theme: z.enum(['light', 'dark', 'system']),
  widgetTimetable: widgetTimetableSchema.default(assignToAllWidgets(null)),
  diagnostics: z.boolean(),
  lastOpenedTimetableId: z.string().nullable(),
  isHoldHintDismissed: z.boolean(),
  alertCheckpoint: alertCheckpointSchema.nullable().default(null),
  /** The timetables whose grid no longer offers "Turn on alerts". */
  dismissedAlertOfferIds: z.array(z.string()).default([]),
  /** Siri's command files that are handled and could not be deleted. They must not be applied again. */
  undeletedCommandFileNames: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = {
  weekStart: 1,
  hour24: null,
  theme: 'system',
  widgetTimetable: assignToAllWidgets(null),
  diagnostics: true,
  lastOpenedTimetableId: null,
  isHoldHintDismissed: false,
  alertCheckpoint: null,
  dismissedAlertOfferIds: [],
  undeletedCommandFileNames: [],
};
