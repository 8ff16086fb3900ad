import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServiceContext';
import { Banner } from './Banner';

/** An unreadable record is never overwritten, so the screen that edits it has to say that it saves nothing. */
export const UnreadableRecordBanner = ({ kind }: { kind: 'settings' | 'presets' }): ReactElement | null => {
  const { storageService } = useServices();
  const isUnreadable = useStore(storageService.store, (state) =>
    state.unreadableRecords.some((record) => record.kind === kind),
  );

  if (!isUnreadable) return null;

  return (
    <Banner
      tone="danger"
      icon="warning"
      text={`Your stored ${kind} can’t be read, so changes aren’t saved. Fix this on their card in Timetables.`}
    />
  );
};
