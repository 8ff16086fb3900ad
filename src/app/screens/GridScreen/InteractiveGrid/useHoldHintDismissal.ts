import { useEffect } from 'react';

import { useServices } from '../../../contexts/ServiceContext';
import { useSettings } from '../../../hooks/useSettings';

/** Dismisses the hint about holding for good, once the user has done what it says. */
export const useHoldHintDismissal = (isDrawingAfterHold: boolean): void => {
  const { settingsService } = useServices();
  const { isHoldHintDismissed } = useSettings();

  useEffect(() => {
    if (isDrawingAfterHold && !isHoldHintDismissed) settingsService.updateSettings({ isHoldHintDismissed: true });
  }, [isDrawingAfterHold, isHoldHintDismissed, settingsService]);
};
