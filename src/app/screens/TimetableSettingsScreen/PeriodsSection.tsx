import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDays } from '../../../entities/day';
import type { PeriodPlan } from '../../../entities/periodPlan';
import { formatCount } from '../../../entities/timetableSummary';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useSettings } from '../../hooks/useSettings';

export const PeriodsSection = ({ plan }: { plan: PeriodPlan | null }): ReactElement => {
  const navigation = useNavigation();
  const { weekStart } = useSettings();
  const scheduledDays = plan?.daySchedules.flatMap(({ days }) => days) ?? [];

  return (
    <ListSection
      title="School day"
      footer={scheduledDays.length > 0 ? `Different times on ${formatDays(scheduledDays, weekStart)}.` : undefined}
    >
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
