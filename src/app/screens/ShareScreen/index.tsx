import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { BackupRow } from './BackupRow';
import { OutputRow } from './OutputRow';

export const ShareScreen = (): ReactElement | null => {
  const navigation = useNavigation();
  const timetable = useTimetableStore(selectOpenTimetable);
  if (!timetable) return null;

  return (
    <Screen appBar={<AppBar title="Share" subtitle={timetable.name} left={<BackButton />} />}>
      <ScrollContent>
        <ListSection>
          <OutputRow
            icon="print"
            title="Print"
            description="A copy for the wall, on paper or as a PDF"
            onPress={() => navigation.navigate('Print')}
          />
          <OutputRow
            icon="image"
            title="Image"
            description="Save to your photos or send a picture"
            onPress={() => navigation.navigate('Image')}
          />
          <OutputRow
            icon="calendar"
            title="Calendar export"
            description="Add weekly events to your calendar"
            onPress={() => navigation.navigate('CalendarExport')}
          />
          <BackupRow timetable={timetable} />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
};
