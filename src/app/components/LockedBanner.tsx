import type { ReactElement } from 'react';

import type { Timetable } from '../../entities/timetable';
import { useServices } from '../contexts/ServiceContext';
import { Banner } from './Banner';

/** Renders nothing while the timetable is unlocked. */
export const LockedBanner = ({ timetable }: { timetable: Timetable }): ReactElement | null => {
  const { editService } = useServices();
  if (!timetable.locked) return null;

  return (
    <Banner
      icon="lockFilled"
      text="Timetable locked"
      action={{ label: 'Unlock', onPress: () => editService.setOptions(timetable.id, { locked: false }) }}
    />
  );
};
