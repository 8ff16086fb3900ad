import type { TimetableEvent } from '../entities/event';
import type { Timetable } from '../entities/timetable';

export const SHARE_FORMAT_VERSION = 1;

const toSharedEvent = ({ id, alerts, ...fields }: TimetableEvent, timetableId: string) => ({
  id,
  timetableId,
  ...fields,
  alerts: alerts.map((alert) => ({ id: `${id}-${alert.slot}`, eventId: id, ...alert })),
});

/** The text of a `.sketchweek` file. It adds `mode` and the parent ids, which a stored timetable implies. */
export const writeShareFile = ({ id, name, periodPlan, events, ...fields }: Timetable): string =>
  JSON.stringify(
    {
      formatVersion: SHARE_FORMAT_VERSION,
      timetable: { id, name, mode: periodPlan ? 'period' : 'clock', ...fields },
      periodPlan: periodPlan && { timetableId: id, ...periodPlan },
      events: events.map((event) => toSharedEvent(event, id)),
    },
    null,
    2,
  );
