import { useEffect } from 'react';

import { useServices } from '../contexts/ServiceContext';

/** While `hasChanges`, a pressed notification, a link or an opened file asks before it replaces the calling form. */
export const useDraftRegistration = (hasChanges: boolean, eventId: string | null = null): void => {
  const { draftRegistry } = useServices();

  useEffect(() => (hasChanges ? draftRegistry.addDraft({ eventId }) : undefined), [draftRegistry, eventId, hasChanges]);
};
