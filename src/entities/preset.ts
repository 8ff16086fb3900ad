import { z } from 'zod';

import { colorSchema } from './color';
import { normalizeTitle, titleSchema } from './event';

export const titleAndColorSchema = z.object({ title: titleSchema, color: colorSchema });
export const presetSchema = titleAndColorSchema.extend({ id: z.string().min(1), lastUsed: z.iso.datetime() });

export type TitleAndColor = z.infer<typeof titleAndColorSchema>;
export type Preset = z.infer<typeof presetSchema>;

/** Presets are unique by this comparison, and events that match by it form a group. */
export const hasSameTitleAndColor = (first: TitleAndColor, second: TitleAndColor): boolean =>
  first.color === second.color && normalizeTitle(first.title) === normalizeTitle(second.title);
