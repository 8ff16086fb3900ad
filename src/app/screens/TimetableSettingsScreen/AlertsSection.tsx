import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';

export const AlertsSection = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const navigation = useNavigation();

  return (
    <ListSection title="Notifications">
      <ListRow
        icon="alert"
        label="Alerts"
        value={timetable.alertsEnabled ? 'On' : 'Off'}
        hasChevron
        onPress={() => navigation.navigate('Alerts')}
      />
    </ListSection>
  );
};
