import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../contexts/ServiceContext';
import { useTimetableStore } from '../hooks/useTimetableStore';
import { spacing } from '../styles/theme';
import { DrawerTimetableRow } from './DrawerTimetableRow';

type Props = { footer: ReactElement | null; onOpened: () => void };

/** Stays mounted behind the grid, so it renders only the rows near its viewport and only the row that an edit changes. */
export const DrawerTimetableList = ({ footer, onOpened }: Props): ReactElement => {
  const { timetableService } = useServices();
  const timetables = useTimetableStore((state) => state.timetables);
  const openTimetableId = useTimetableStore((state) => state.openTimetableId);

  const openTimetable = useLatestCallback((timetableId: string) => {
    timetableService.openTimetable(timetableId);
    onOpened();
  });

  return (
    <FlatList
      data={timetables}
      renderItem={({ item }) => (
        <DrawerTimetableRow timetable={item} isOpen={item.id === openTimetableId} onPress={openTimetable} />
      )}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      windowSize={3}
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.xs, padding: spacing.sm },
  footer: { marginHorizontal: -spacing.sm },
});
