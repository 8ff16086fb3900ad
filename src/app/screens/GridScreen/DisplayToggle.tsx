import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isPeriodDisplay, type Timetable } from '../../../entities/timetable';
import { useServices } from '../../contexts/ServiceContext';
import { ToolbarButton } from './ToolbarButton';

/** Is labelled with the display that it switches to. Without a period plan, it opens the Period Builder. */
export const DisplayToggle = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const navigation = useNavigation();
  const { editService } = useServices();
  const showsPeriods = isPeriodDisplay(timetable);

  const toggleDisplay = () => {
    if (timetable.periodPlan) editService.setOptions(timetable.id, { showPeriods: !showsPeriods });
    else navigation.navigate('PeriodBuilder');
  };

  return (
    <ToolbarButton
      icon={showsPeriods ? 'clock' : 'numberedList'}
      label={showsPeriods ? 'Clock' : 'Periods'}
      onPress={toggleDisplay}
    />
  );
};
