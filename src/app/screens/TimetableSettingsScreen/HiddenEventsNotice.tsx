import type { ReactElement } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { listHiddenEvents } from '../../../entities/visibleEvents';
import { Banner } from '../../components/Banner';

export const HiddenEventsNotice = ({ timetable }: { timetable: Timetable }): ReactElement | null => {
  const hiddenCount = listHiddenEvents(timetable).length;
  if (hiddenCount === 0) return null;

  return (
    <Banner icon="hidden" text={`This view leaves ${formatCount(hiddenCount, 'event')} outside. Nothing is deleted.`} />
  );
};
