/** The outcome of a request that a rule can refuse. A refusal changes nothing, and `message` is shown to the user. */
export type Result<Value = undefined> = { ok: true; value: Value } | Refusal;

export type Refusal = { ok: false; message: string };

export const SUCCESS: Result = { ok: true, value: undefined };
export const LOCKED_REFUSAL: Refusal = { ok: false, message: 'Timetable is locked' };
export const MISSING_REFUSAL: Refusal = { ok: false, message: 'This timetable no longer exists' };
