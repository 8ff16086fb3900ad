import { z } from 'zod';

import { parseJson } from '../formats/json';

const RECORD_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export type DecodeResult<Value> = { status: 'valid'; value: Value } | { status: 'corrupt' | 'newerVersion' };

export const encodeRecord = (data: unknown): string => JSON.stringify({ version: RECORD_VERSION, data });

export const decodeRecord = <Value>(text: string, schema: z.ZodType<Value>): DecodeResult<Value> => {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { status: 'corrupt' };
  if (envelope.data.version > RECORD_VERSION) return { status: 'newerVersion' };
  const content = schema.safeParse(envelope.data.data);
  return content.success ? { status: 'valid', value: content.data } : { status: 'corrupt' };
};
