import { useCallback, useMemo, useState } from 'react';

import type { ImportedSchedule } from '../../../entities/importedSchedule';
import {
  createImportedTimetable,
  findSelectionError,
  listOfferedEvents,
  type OfferedEvent,
} from '../../../entities/importedTimetable';
import type { Timetable } from '../../../entities/timetable';
import { useServices } from '../../contexts/ServiceContext';

export type EventSelection = {
  offeredEvents: OfferedEvent[];
  selectedIds: ReadonlySet<string>;
  /** The timetable of the selected events, or `null` if there is an `error`. */
  timetable: Timetable | null;
  error: string | null;
  hasChanges: boolean;
  toggleEvent: (eventId: string) => void;
  setAllSelected: (isSelected: boolean) => void;
};

const collectIds = (offeredEvents: OfferedEvent[]): Set<string> => new Set(offeredEvents.map(({ event }) => event.id));

/** Starts with the weekly events selected, and again whenever an answer replaces `schedule`. */
export const useEventSelection = (schedule: ImportedSchedule): EventSelection => {
  const { clock } = useServices();
  const [createdAt] = useState(() => clock.getNow().toISOString());
  const offeredEvents = useMemo(() => listOfferedEvents(schedule.candidates, createdAt), [schedule, createdAt]);
  const defaultIds = useMemo(() => collectIds(offeredEvents.filter(({ isOneOff }) => !isOneOff)), [offeredEvents]);
  const [change, setChange] = useState({ defaultIds, selectedIds: defaultIds });
  if (change.defaultIds !== defaultIds) setChange({ defaultIds, selectedIds: defaultIds });

  const { selectedIds } = change;
  const error = findSelectionError(selectedIds.size);
  const timetable = useMemo(() => {
    if (error) return null;
    const events = offeredEvents.map(({ event }) => event).filter(({ id }) => selectedIds.has(id));
    return createImportedTimetable(events, schedule.rotation, createdAt);
  }, [error, offeredEvents, selectedIds, schedule, createdAt]);

  const toggleEvent = useCallback((eventId: string) => {
    setChange((previous) => {
      const nextIds = new Set(previous.selectedIds);
      if (!nextIds.delete(eventId)) nextIds.add(eventId);
      return { ...previous, selectedIds: nextIds };
    });
  }, []);

  return {
    offeredEvents,
    selectedIds,
    timetable,
    error,
    hasChanges: selectedIds !== defaultIds,
    toggleEvent,
    setAllSelected: (isSelected) => setChange({ defaultIds, selectedIds: collectIds(isSelected ? offeredEvents : []) }),
  };
};
