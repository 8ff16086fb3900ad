import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../contexts/ServiceContext';
import { Banner } from './Banner';

type Props = { timetableId: string; style?: StyleProp<ViewStyle> };

export const LockBanner = ({ timetableId, style }: Props): ReactElement => {
  const { editService } = useServices();
  const unlockTimetable = () => editService.setOptions(timetableId, { locked: false });

  return (
    <Banner
      icon="lockFilled"
      text="Timetable locked"
      action={{ label: 'Unlock', onPress: unlockTimetable }}
      style={style}
    />
  );
};
