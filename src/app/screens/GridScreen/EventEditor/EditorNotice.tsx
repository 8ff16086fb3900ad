import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';

type Props = { isLocked: boolean; isEventRemoved: boolean; refusal: string | null; onUnlock: () => void };

/** The most urgent reason why saving does not work as usual. */
export const EditorNotice = ({ isLocked, isEventRemoved, refusal, onUnlock }: Props): ReactElement | null => {
  const unlockAction = isLocked ? { label: 'Unlock', onPress: onUnlock } : undefined;

  if (refusal) return <Banner icon="warning" tone="danger" text={refusal} action={unlockAction} />;
  if (isLocked) return <Banner icon="lockFilled" text="Unlock the timetable to edit" action={unlockAction} />;
  if (isEventRemoved) return <Banner icon="info" text="This event was removed. Save to add it again" />;
  return null;
};
