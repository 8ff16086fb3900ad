import { z } from 'zod';

import { applyPeriodPlan } from '../entities/periodBinding';
import { type Timetable, timetableSchema } from '../entities/timetable';
import { EVENT_COUNT_MESSAGE, MAX_EVENT_COUNT } from '../entities/timetableValidation';
import { MINUTES_PER_DAY } from '../entities/worklets/time';
import { parseJson } from './json';
import { SHARE_FORMAT_VERSION } from './shareFileWriter';

/** `cause` is shown to the user. */
export type ShareFileContent =
  { status: 'valid'; timetable: Timetable } | { status: 'invalid'; cause: string } | { status: 'newerVersion' };

const BYTE_ORDER_MARK = /^\uFEFF/;
const NOT_JSON_CAUSE = 'It isn’t a Sketchweek backup file, or it’s damaged: its text isn’t valid JSON.';
const NO_VERSION_CAUSE = 'It isn’t a Sketchweek backup file: it has no “formatVersion” number.';

/** Any ISO 8601 date and time, converted to UTC as it is stored. */
const timestampSchema = z.iso.datetime({ offset: true, local: true }).transform((text) => new Date(text).toISOString());

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** Converts a file to the shape of a stored timetable. `timetableSchema` then checks the values and drops other keys. */
const shareFileSchema = z
  .object({
    timetable: z.looseObject({
      mode: z.enum(['clock', 'period']),
      days: z.array(z.unknown()).transform((days) => [...new Set(days)]),
      // The limit bounds the overlap check, which is quadratic.
      zoomRanges: z.array(z.unknown()).max(MINUTES_PER_DAY),
      alertsEnabled: z.boolean().default(false),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
    periodPlan: z
      .looseObject({
        firstNumber: z.number().default(1),
        labels: z.array(z.unknown()).default([]),
        daySchedules: z.array(z.unknown()).default([]),
      })
      .nullish(),
    events: z
      .array(
        z.looseObject({
          location: z.string().default(''),
          alerts: z.array(z.unknown()).default([]),
          createdAt: timestampSchema,
        }),
      )
      .max(MAX_EVENT_COUNT, EVENT_COUNT_MESSAGE),
  })
  .refine(({ timetable, periodPlan }) => timetable.mode === 'clock' || !!periodPlan, {
    path: ['periodPlan'],
    error: 'Missing',
  })
  .transform(({ timetable, periodPlan = null, events }): unknown => ({ ...timetable, periodPlan, events }))
  .pipe(timetableSchema);

const describeMissingValue: z.core.$ZodErrorMap = ({ input }) => (input === undefined ? 'Missing' : undefined);

/** "Event 3, “endMin”: End at least 5 minutes after the start". */
const describeIssue = ({ path, message }: z.core.$ZodIssue): string => {
  const [firstKey, index, ...eventPath] = path;
  const isInEvent = firstKey === 'events' && typeof index === 'number';
  const key = (isInEvent ? eventPath : path).join('.');
  const location = [isInEvent && `Event ${index + 1}`, key && `“${key}”`].filter(Boolean).join(', ');
  return `${location}: ${message}`;
};

export const readShareFile = (text: string): ShareFileContent => {
  if (text.trim() === '') return { status: 'invalid', cause: 'The file is empty.' };

  const json = parseJson(text.replace(BYTE_ORDER_MARK, ''));
  if (json === undefined) return { status: 'invalid', cause: NOT_JSON_CAUSE };

  const version = versionSchema.safeParse(json).data?.formatVersion;
  if (version === undefined) return { status: 'invalid', cause: NO_VERSION_CAUSE };
  if (version > SHARE_FORMAT_VERSION) return { status: 'newerVersion' };

  const { data: timetable, error } = shareFileSchema.safeParse(json, { error: describeMissingValue });
  if (error) return { status: 'invalid', cause: error.issues.slice(0, 3).map(describeIssue).join('\n') };

  // The plan decides the times of a bound event. The visible hours stay as the file has them.
  const { events } = timetable.periodPlan ? applyPeriodPlan(timetable, timetable.periodPlan) : timetable;
  return { status: 'valid', timetable: { ...timetable, events } };
};
