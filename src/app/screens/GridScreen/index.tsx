import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDay } from '../../../entities/day';
import { getDefaultPlacement } from '../../../entities/defaultPlacement';
import type { Timetable } from '../../../entities/timetable';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { LockedBanner } from '../../components/LockedBanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServiceContext';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { AlertBanner } from './AlertBanner';
import { EventEditor } from './EventEditor';
import { useEditorController } from './EventEditor/useEditorController';
import { GridAppBar } from './GridAppBar';
import { GridToolbar } from './GridToolbar';
import { GridViewport } from './GridViewport';
import { useEditorDestination } from './useEditorDestination';

const OpenTimetable = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { clock } = useServices();
  const editor = useEditorController();
  const addEvent = () =>
    editor.requestOpen({ kind: 'new', placement: getDefaultPlacement(timetable, getDay(clock.getNow())) });
  useEditorDestination(editor.requestOpen, addEvent);

  return (
    <View style={styles.row}>
      <Screen appBar={<GridAppBar timetable={timetable} requestLeave={editor.requestClose} />}>
        <LockedBanner timetable={timetable} />
        <AlertBanner timetable={timetable} />
        <GridViewport timetable={timetable} editorTarget={editor.target} onOpenEditor={editor.requestOpen} />
        <GridToolbar timetable={timetable} onAdd={addEvent} />
      </Screen>
      <EventEditor timetable={timetable} controller={editor} />
    </View>
  );
};

export const GridScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  // The key resets the selection, the scroll position and the editor when another timetable opens.
  return timetable ? <OpenTimetable key={timetable.id} timetable={timetable} /> : null;
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
});
