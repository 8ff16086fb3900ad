import { useEffect } from 'react';
import { useStore } from 'zustand';

import { formatDay } from '../../entities/day';
import { formatTimeRange } from '../../entities/worklets/time';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useHour24 } from './useHour24';

/** Announces an event that was added through Siri. */
export const useCommandSnackbar = (): void => {
  const { commandService } = useServices();
  const { showSnackbar } = useSnackbar();
  const hour24 = useHour24();
  const command = useStore(commandService.store, (state) => state.appliedCommand);

  useEffect(() => {
    if (!command) return;
    commandService.clearAppliedCommand();
    showSnackbar({
      text: `Added “${command.title}” · ${formatDay(command.day, 'short')} ${formatTimeRange(command, hour24)}`,
    });
  }, [command, commandService, hour24, showSnackbar]);
};
