import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../contexts/ServiceContext';
import type { EditorTarget } from './editorTarget';

/** Opens the editor if the grid was mounted for the event of a pressed notification. */
export const usePressedEvent = (onOpenEditor: (target: EditorTarget) => void): void => {
  const { alertPressService } = useServices();
  const openEvent = useEffectEvent((eventId: string) => onOpenEditor({ kind: 'existing', eventId }));

  useEffect(() => {
    const eventId = alertPressService.takeEventIdToOpen();
    if (eventId) openEvent(eventId);
  }, [alertPressService]);
};
