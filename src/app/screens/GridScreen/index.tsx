import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDay } from '../../../entities/day';
import { getDefaultPlacement } from '../../../entities/defaultPlacement';
import type { Timetable } from '../../../entities/timetable';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import type { EditorTarget } from './editorTarget';
import { EventEditor } from './EventEditor';
import { useEditorController } from './EventEditor/useEditorController';
import { GridAppBar } from './GridAppBar';
import { GridBanners } from './GridBanners';
import { GridToolbar } from './GridToolbar';
import { GridViewport } from './GridViewport';
import { useEditorDestination } from './useEditorDestination';
import { useHiddenEvents } from './useHiddenEvents';
import { useShownWeek } from './useShownWeek';
import { WeekSwitch } from './WeekSwitch';

const OpenTimetable = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { clock } = useServices();
  const { weekStart } = useSettings();
  const { width, height } = useWindowDimensions();
  const week = useShownWeek(timetable);
  const hiddenEvents = useHiddenEvents(week.view.timetable);
  const editor = useEditorController(week.view.firstDate);

  const addEvent = () => {
    const day = week.isCurrent ? getDay(clock.getNow()) : weekStart;
    editor.requestOpen({ kind: 'new', placement: getDefaultPlacement(week.view.timetable, day) });
  };
  const openInOwnWeek = (target: EditorTarget) => {
    if (target.kind === 'existing') week.showNearestOccurrence(target.eventId);
    editor.requestOpen(target);
  };
  useEditorDestination(openInOwnWeek, addEvent);

  // In landscape, the switch goes into the app bar and takes no height from the grid.
  const isLandscape = width > height;
  const weekSwitch = week.hasSwitch && <WeekSwitch week={week} />;

  return (
    <View style={styles.row}>
      <Screen
        appBar={
          <GridAppBar timetable={timetable} accessory={isLandscape && weekSwitch} requestLeave={editor.requestClose} />
        }
      >
        <GridBanners timetable={timetable} hiddenEvents={hiddenEvents} weekSwitch={!isLandscape && weekSwitch} />
        <GridViewport
          timetable={hiddenEvents.shownTimetable}
          week={week}
          editorTarget={editor.target}
          onOpenEditor={editor.requestOpen}
        />
        <GridToolbar view={week.view} onAdd={addEvent} />
      </Screen>
      <EventEditor timetable={timetable} week={week} controller={editor} />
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
