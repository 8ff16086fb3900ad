import type { ReactElement } from 'react';

import { describeOffset } from '../../../entities/alert';
import type { PlannedAlert } from '../../../entities/alertPlan';
import { formatDay } from '../../../entities/day';
import { formatTime } from '../../../entities/worklets/time';
import { ColorDot } from '../../components/ColorDot';
import { ListRow } from '../../components/ListRow';
import { useHour24 } from '../../hooks/useHour24';

export const UnscheduledAlertRow = ({ timetable, event, alert }: PlannedAlert): ReactElement => {
  const startText = `${formatDay(event.day, 'short')} ${formatTime(event.startMin, useHour24())}`;
  const description = [startText, describeOffset(alert.offsetMin), timetable.name].join(' · ');

  return <ListRow marker={<ColorDot color={event.color} size={12} />} label={event.title} description={description} />;
};
