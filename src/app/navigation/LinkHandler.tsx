import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { AppLink } from '../../entities/appLink';
import { useServices } from '../contexts/ServiceContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';

/** Opens the target of a link. It renders only the dialog that asks before a draft is discarded. */
export const LinkHandler = (): ReactElement => {
  const { draftRegistry, linkService, navigationService, timetableStore } = useServices();
  const { showSnackbar } = useSnackbar();
  const { requestExit, discardDialog } = useDiscardGuard(true);
  const pendingLink = useStore(linkService.store, (state) => state.pendingLink);

  const handleLink = useEffectEvent((link: AppLink) => {
    linkService.clearPendingLink();
    const result = linkService.resolveLink(link);
    if (!result.ok) return showSnackbar({ text: result.message });

    const { timetableId, destination } = result.value;
    const openTarget = () => navigationService.restartNavigation(timetableId, destination);
    const isAlreadyOpen = !destination && timetableId === timetableStore.getState().openTimetableId;
    if (draftRegistry.listDrafts().length === 0) openTarget();
    else if (!isAlreadyOpen) requestExit(openTarget);
  });

  useEffect(() => {
    if (pendingLink) handleLink(pendingLink);
  }, [pendingLink]);

  return discardDialog;
};
