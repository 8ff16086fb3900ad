import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_COMPARED_COUNT } from '../../../entities/comparison';
import Mark from '../../assets/mark.svg';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { spacing } from '../../styles/theme';
import { Carousel } from './Carousel';
import { FirstTimetableCard } from './FirstTimetableCard';
import { ImportButton } from './ImportButton';
import { TimetableCard } from './TimetableCard';
import { TimetableMenu } from './TimetableMenu';
import { UnreadableRecordCard } from './UnreadableRecordCard';

export const SwitcherScreen = (): ReactElement => {
  const navigation = useNavigation();
  const timetables = useTimetableStore((state) => state.timetables);
  const unreadableRecords = useStore(useServices().storageService.store, (state) => state.unreadableRecords);
  const [initialTimetableId, setInitialTimetableId] = useState(useSettings().lastOpenedTimetableId);
  const [menu, setMenu] = useState({ timetableId: '', openCount: 0 });

  const menuTimetable = timetables.find(({ id }) => id === menu.timetableId);
  const openMenu = useCallback(
    (timetableId: string) => setMenu(({ openCount }) => ({ timetableId, openCount: openCount + 1 })),
    [],
  );
  const openWizard = () => navigation.navigate('NewTimetable');

  const cards = [
    ...timetables.map((timetable) => <TimetableCard key={timetable.id} timetable={timetable} onOpenMenu={openMenu} />),
    ...unreadableRecords.map((record) => <UnreadableRecordCard key={record.key} record={record} />),
  ];

  return (
    <Screen
      isGrouped
      appBar={
        <AppBar
          title="Timetables"
          left={
            <View style={styles.mark}>
              <Mark width={28} height={28} aria-hidden />
            </View>
          }
          right={
            <>
              {timetables.length >= MIN_COMPARED_COUNT && (
                <Button variant="text" label="Compare" onPress={() => navigation.navigate('CompareChoice')} />
              )}
              <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
            </>
          }
        />
      }
    >
      <Carousel
        key={initialTimetableId}
        pages={cards.length > 0 ? cards : [<FirstTimetableCard key="first" onPress={openWizard} />]}
        initialIndex={Math.max(
          0,
          timetables.findIndex(({ id }) => id === initialTimetableId),
        )}
      >
        <Button icon="add" label="New timetable" onPress={openWizard} style={styles.newButton} />
        <ImportButton />
      </Carousel>
      {menuTimetable && (
        <TimetableMenu
          key={menu.openCount}
          timetable={menuTimetable}
          onDuplicated={(copy) => setInitialTimetableId(copy.id)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  mark: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  newButton: { flexGrow: 1 },
});
