import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Timetable } from '../../../entities/timetable';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useAlertCoverageText } from '../../hooks/useAlertCoverageText';

export const AlertsSection = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const navigation = useNavigation();
  const coverageText = useAlertCoverageText(timetable.id);

  return (
    <ListSection title="Notifications" footer={coverageText}>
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
