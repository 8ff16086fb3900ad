import type { TimetableEvent } from './event';
import type { Recurrence } from './recurrence';

/** An event that the preview offers. Its fields are within the limits of `eventSchema`. */
export type ImportCandidate = Pick<TimetableEvent, 'title' | 'day' | 'startMin' | 'endMin' | 'location' | 'notes'> &
  Recurrence & {
    /** A one-off starts unticked. Its `firstDate` and `lastDate` are both its date. */
    isOneOff: boolean;
  };

/** A part of the file that has no candidate. Both fields are shown to the user: "Row 7", "It has no start time". */
export type ImportOmission = { source: string; reason: string };

/** `startDate` is the first date of a week A, and `weekCount` is 2 to 4. */
export type ImportedRotation = { weekCount: number; startDate: string };

/** What a calendar file or a spreadsheet holds, before the user confirms the import. */
export type ImportedSchedule = {
  /** Within the limits of `timetableNameSchema`, or `null` if the content has no name. */
  suggestedName: string | null;
  candidates: ImportCandidate[];
  rotation: ImportedRotation | null;
  omissions: ImportOmission[];
  /** Sentences for the user about what the reader changed or assumed, such as a shortened title. */
  notices: string[];
};

export type ScheduleReadOptions = {
  /** The device's date, as `yyyy-MM-dd`. */
  today: string;
  /** The IANA name of the device's time zone. */
  timeZone: string;
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress: (fraction: number) => void;
};

/** `message` names the cause in the user's words. */
export type ScheduleReadResult =
  { status: 'read'; schedule: ImportedSchedule } | { status: 'failed'; message: string } | { status: 'cancelled' };

/** Resolves for any `text`, and with `cancelled` once `signal` is aborted. */
export type ScheduleReader = (text: string, options: ScheduleReadOptions) => Promise<ScheduleReadResult>;
