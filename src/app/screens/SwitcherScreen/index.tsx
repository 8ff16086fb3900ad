import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MIN_COMPARED_COUNT } from '../../../entities/comparison';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { spacing } from '../../styles/theme';
import { Carousel } from './Carousel';
import { DeleteRecordDialog } from './DeleteRecordDialog';
import { FirstTimetableCard } from './FirstTimetableCard';
import { ImportButton } from './ImportButton';
import { SwitcherAppBar } from './SwitcherAppBar';
import { TimetableCard } from './TimetableCard';
import { TimetableOptionsSheet } from './TimetableOptionsSheet';
import { UnreadableRecordCard } from './UnreadableRecordCard';

export const SwitcherScreen = (): ReactElement => {
  const navigation = useNavigation();
  const timetables = useTimetableStore((state) => state.timetables);
  const unreadableRecords = useStore(useServices().storageService.store, (state) => state.unreadableRecords);
  const [initialTimetableId, setInitialTimetableId] = useState(useSettings().lastOpenedTimetableId);
  const [menu, setMenu] = useState({ timetableId: '', openCount: 0 });
  const [recordKeyToDelete, setRecordKeyToDelete] = useState<string | null>(null);

  const menuTimetable = timetables.find(({ id }) => id === menu.timetableId);
  const openMenu = useCallback(
    (timetableId: string) => setMenu(({ openCount }) => ({ timetableId, openCount: openCount + 1 })),
    [],
  );
  const openWizard = () => navigation.navigate('NewTimetable');

  const cards = [
    ...timetables.map((timetable) => <TimetableCard key={timetable.id} timetable={timetable} onOpenMenu={openMenu} />),
    ...unreadableRecords.map((record) => (
      <UnreadableRecordCard key={record.key} record={record} onRequestDelete={setRecordKeyToDelete} />
    )),
  ];

  return (
    <Screen isGrouped appBar={<SwitcherAppBar canCompare={timetables.length >= MIN_COMPARED_COUNT} />}>
      <Carousel
        key={initialTimetableId}
        pages={cards.length > 0 ? cards : [<FirstTimetableCard key="first" onPress={openWizard} />]}
        initialIndex={Math.max(
          0,
          timetables.findIndex(({ id }) => id === initialTimetableId),
        )}
      >
        <Button icon="add" label="New timetable" onPress={openWizard} style={[styles.button, styles.mainButton]} />
        <ImportButton style={styles.button} />
      </Carousel>
      {menuTimetable && (
        <TimetableOptionsSheet
          key={menu.openCount}
          timetable={menuTimetable}
          onDuplicated={(copy) => setInitialTimetableId(copy.id)}
        />
      )}
      <DeleteRecordDialog recordKey={recordKeyToDelete} onClose={() => setRecordKeyToDelete(null)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // With the default padding, the two buttons would not share a row on the narrowest phones.
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  mainButton: { flexGrow: 4 },
});
