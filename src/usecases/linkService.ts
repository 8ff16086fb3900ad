import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LinkSource } from '../clients/linkSource';
import { type AppLink, parseAppLink } from '../entities/appLink';
import type { CommandService } from './commandService';
import type { Destination } from './navigationService';
import type { PersistedStores } from './persistedStores';
import { LOCKED_REFUSAL, MISSING_REFUSAL, type Result } from './result';
import { selectTimetable } from './timetableStore';
import { getWidgetTimetables } from './widgetTimetables';

type LinkTarget = { timetableId: string | null; destination?: Destination };

export type LinkService = {
  /** `pendingLink` is the last link received, until a screen has handled it. */
  store: StoreApi<{ pendingLink: AppLink | null }>;
  /** Returns the function that stops watching. */
  watchLinks: () => () => void;
  clearPendingLink: () => void;
  resolveLink: (link: AppLink) => Result<LinkTarget>;
};

type Dependencies = { stores: PersistedStores; commandService: CommandService; linkSource: LinkSource };

export const createLinkService = ({ stores, commandService, linkSource }: Dependencies): LinkService => {
  const store = createStore<{ pendingLink: AppLink | null }>(() => ({ pendingLink: null }));

  const handleUrl = (url: string): void => {
    const pendingLink = parseAppLink(url);
    if (!pendingLink) return;
    store.setState({ pendingLink });
    // Siri opens a link after it has written a command file, which can be after the app came to the foreground.
    void commandService.applyCommands();
  };

  return {
    store,
    watchLinks: () => linkSource.subscribeToUrls(handleUrl),
    clearPendingLink: () => store.setState({ pendingLink: null }),

    resolveLink: (link) => {
      if (link.kind === 'widgets')
        return { ok: true, value: { timetableId: null, destination: { kind: 'widgetSettings' } } };
      if (link.kind === 'timetable') {
        const exists = selectTimetable(stores.timetableStore.getState(), link.timetableId) !== undefined;
        return exists ? { ok: true, value: { timetableId: link.timetableId } } : MISSING_REFUSAL;
      }

      const timetable = getWidgetTimetables(stores).voice;
      if (!timetable) return { ok: false, message: 'Create or open a timetable first' };
      if (link.kind === 'today') return { ok: true, value: { timetableId: timetable.id } };
      if (timetable.locked) return LOCKED_REFUSAL;
      return { ok: true, value: { timetableId: timetable.id, destination: { kind: 'newEvent' } } };
    },
  };
};
