import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeNowOrNext } from '../../../entities/nowAndNext';
import type { Timetable } from '../../../entities/timetable';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { useHour24 } from '../../hooks/useHour24';
import { useNow } from '../../hooks/useNow';

type Props = {
  timetable: Timetable;
  /** Placed before the buttons. */
  accessory: ReactNode;
  /** Guards the drawer, whose rows close this timetable and with it an open editor. */
  requestLeave: (leave: () => void) => void;
};

export const GridAppBar = ({ timetable, accessory, requestLeave }: Props): ReactElement => {
  const navigation = useNavigation();
  const now = useNow();
  const hour24 = useHour24();

  return (
    <AppBar
      title={timetable.name}
      subtitle={describeNowOrNext(timetable, now, hour24) ?? undefined}
      left={
        <IconButton
          icon="menu"
          label="Menu"
          onPress={() => requestLeave(() => navigation.dispatch(DrawerActions.openDrawer()))}
        />
      }
      right={
        <>
          {accessory && <View style={styles.accessory}>{accessory}</View>}
          <IconButton icon="share" label="Share" onPress={() => navigation.navigate('Share')} />
          <IconButton icon="tune" label="Timetable settings" onPress={() => navigation.navigate('TimetableSettings')} />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  accessory: { maxWidth: '60%' },
});
