import { useEffect } from 'react';
import { useStore } from 'zustand';

import { formatDay } from '../../entities/day';
import { formatTimeRange } from '../../entities/worklets/time';
import { selectTimetable } from '../../usecases/timetableStore';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useHour24 } from './useHour24';
import { useTimetableStore } from './useTimetableStore';

/** Announces an event that was added through Siri. */
export const useCommandSnackbar = (): void => {
  const { commandService } = useServices();
  const { showSnackbar } = useSnackbar();
  const hour24 = useHour24();
  const command = useStore(commandService.store, (state) => state.appliedCommand);
  const hasRotation = useTimetableStore(
    (state) => command !== null && (selectTimetable(state, command.timetableId)?.rotationWeekCount ?? 1) > 1,
  );

  useEffect(() => {
    if (!command) return;
    commandService.clearAppliedCommand();
    const timeText = `${formatDay(command.day, 'short')} ${formatTimeRange(command, hour24)}`;
    showSnackbar({ text: `Added “${command.title}” · ${timeText}${hasRotation ? ' · Every week' : ''}` });
  }, [command, commandService, hasRotation, hour24, showSnackbar]);
};
