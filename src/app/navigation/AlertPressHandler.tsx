import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { EventReference } from '../../entities/alertNotification';
import { selectTimetable } from '../../usecases/timetableStore';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';

/** Opens the event of a pressed notification. It renders only the dialog that asks before a draft is discarded. */
export const AlertPressHandler = (): ReactElement => {
  const { alertPressService, draftRegistry, navigationService, timetableStore } = useServices();
  const { showSnackbar } = useSnackbar();
  const { requestExit, discardDialog } = useDiscardGuard(true);
  const pressedEvent = useStore(alertPressService.store, (state) => state.pressedEvent);

  const handlePress = useEffectEvent(({ timetableId, eventId }: EventReference) => {
    alertPressService.clearPressedEvent();
    const events = selectTimetable(timetableStore.getState(), timetableId)?.events ?? [];
    if (!events.some(({ id }) => id === eventId)) return showSnackbar({ text: 'This event is no longer available' });

    const drafts = draftRegistry.listDrafts();
    const openEvent = () => navigationService.restartNavigation(timetableId, { kind: 'event', eventId });
    if (drafts.length === 0) openEvent();
    else if (drafts.some((draft) => draft.eventId !== eventId)) requestExit(openEvent);
  });

  useEffect(() => {
    if (pressedEvent) handlePress(pressedEvent);
  }, [pressedEvent]);

  return discardDialog;
};
