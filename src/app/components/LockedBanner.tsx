import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Timetable } from '../../entities/timetable';
import { useServices } from '../contexts/ServiceContext';
import { Banner } from './Banner';

type Props = { timetable: Timetable; style?: StyleProp<ViewStyle> };

/** Renders nothing while the timetable is unlocked. */
export const LockedBanner = ({ timetable, style }: Props): ReactElement | null => {
  const { editService } = useServices();
  if (!timetable.locked) return null;

  return (
    <Banner
      icon="lockFilled"
      text="Timetable locked"
      action={{ label: 'Unlock', onPress: () => editService.setOptions(timetable.id, { locked: false }) }}
      style={style}
    />
  );
};
