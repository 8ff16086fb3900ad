import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';

import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import type { GridDrawerParamList } from '../../navigation/routes';

export const GridScreen = ({ navigation }: DrawerScreenProps<GridDrawerParamList>): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);
  if (!timetable) return null;

  return (
    <Screen
      appBar={
        <AppBar title={timetable.name} left={<IconButton icon="menu" label="Menu" onPress={navigation.openDrawer} />} />
      }
    />
  );
};
