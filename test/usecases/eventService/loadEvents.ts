import type { TimetableEvent } from '../../../src/entities/event';
import type { Timetable } from '../../../src/entities/timetable';
import { buildTimetable } from '../../builders';
import { loadServices } from '../../loadServices';

export const loadEvents = async (events: TimetableEvent[] = [], overrides: Partial<Timetable> = {}) => {
  const timetable = buildTimetable({ events, ...overrides });
  const services = await loadServices({ timetables: [timetable] });
  return { ...services, timetableId: timetable.id, listEvents: () => services.getOpenTimetable().events };
};
