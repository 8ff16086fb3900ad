import { type ReactElement, useState } from 'react';

import { getDay } from '../../../entities/day';
import { getDefaultPlacement } from '../../../entities/defaultPlacement';
import type { Timetable } from '../../../entities/timetable';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { LockedBanner } from '../../components/LockedBanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServiceContext';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import type { EditorTarget } from './editorTarget';
import { GridAppBar } from './GridAppBar';
import { GridToolbar } from './GridToolbar';
import { GridViewport } from './GridViewport';

const OpenTimetable = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { clock } = useServices();
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  const addEvent = () =>
    setEditorTarget({ kind: 'new', placement: getDefaultPlacement(timetable, getDay(clock.getNow())) });

  return (
    <Screen appBar={<GridAppBar timetable={timetable} />}>
      <LockedBanner timetable={timetable} />
      <GridViewport timetable={timetable} editorTarget={editorTarget} onOpenEditor={setEditorTarget} />
      <GridToolbar timetable={timetable} onAdd={addEvent} />
    </Screen>
  );
};

export const GridScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);

  // The key resets the selection, the scroll position and the editor when another timetable opens.
  return timetable ? <OpenTimetable key={timetable.id} timetable={timetable} /> : null;
};
