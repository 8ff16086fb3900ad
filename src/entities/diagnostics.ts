import { z } from 'zod';

const MAX_STACK_FRAME_COUNT = 8;

export const diagnosticEntrySchema = z.object({
  time: z.iso.datetime(),
  /** A constant of the code that names the failed operation, such as `storage.write`. */
  operation: z.string(),
  errorName: z.string(),
  stackFrames: z.array(z.string()),
});

export type DiagnosticEntry = z.infer<typeof diagnosticEntrySchema>;

/** Leaves out the error's message, which can quote a title, a note or a location. */
export const createDiagnosticEntry = (operation: string, error: unknown, now: Date): DiagnosticEntry => {
  const time = now.toISOString();
  if (!(error instanceof Error)) return { time, operation, errorName: typeof error, stackFrames: [] };

  const stackFrames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '))
    .slice(0, MAX_STACK_FRAME_COUNT);
  return { time, operation, errorName: error.name, stackFrames };
};
