import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../contexts/ServiceContext';
import type { EditorTarget } from './editorTarget';

/** Opens the editor if the grid was mounted for a pressed notification or the "Add event" shortcut. */
export const useEditorDestination = (onOpenEditor: (target: EditorTarget) => void, onAddEvent: () => void): void => {
  const { navigationService } = useServices();

  const openDestination = useEffectEvent(() => {
    const destination = navigationService.takeDestination('event', 'newEvent');
    if (destination?.kind === 'event') onOpenEditor({ kind: 'existing', eventId: destination.eventId });
    else if (destination) onAddEvent();
  });

  useEffect(() => openDestination(), []);
};
