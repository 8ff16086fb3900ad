import { z } from 'zod';

import { eventSchema } from '../entities/event';
import { parseJson } from './json';

const { shape } = eventSchema;

const commandSchema = z.object({
  version: z.literal(1),
  type: z.literal('addEvent'),
  timetableId: z.string(),
  eventId: shape.id,
  title: shape.title,
  day: shape.day,
  startMin: shape.startMin,
  endMin: shape.endMin,
});

export type AddEventCommand = z.infer<typeof commandSchema>;

/** `null` if `text` does not have the format of docs/widgets.md. */
export const parseCommandFile = (text: string): AddEventCommand | null =>
  commandSchema.safeParse(parseJson(text)).data ?? null;
