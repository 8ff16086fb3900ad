import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PeriodPlan } from '../../../entities/periodPlan';
import { formatCount } from '../../../entities/timetableSummary';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';

export const PeriodsSection = ({ plan }: { plan: PeriodPlan | null }): ReactElement => {
  const navigation = useNavigation();

  return (
    <ListSection title="School day">
      <ListRow
        icon="numberedList"
        label="Periods"
        value={plan ? `${formatCount(plan.count, 'period')} of ${plan.classLen} min` : 'Not set up'}
        hasChevron
        onPress={() => navigation.navigate('PeriodBuilder')}
      />
    </ListSection>
  );
};
