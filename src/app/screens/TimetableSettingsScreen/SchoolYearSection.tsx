import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countDates } from '../../../entities/daysOffEdits';
import { toIsoDate } from '../../../entities/isoDate';
import { formatTerm } from '../../../entities/term';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useNow } from '../../hooks/useNow';

export const SchoolYearSection = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const navigation = useNavigation();
  const today = toIsoDate(useNow());
  const { rotationWeekCount, daysOff } = timetable;

  return (
    <ListSection title="School year">
      <ListRow
        icon="repeat"
        label="Rotating weeks"
        value={rotationWeekCount > 1 ? formatCount(rotationWeekCount, 'week') : 'Off'}
        hasChevron
        onPress={() => navigation.navigate('Rotation')}
      />
      <ListRow
        icon="dateRange"
        label="Term"
        value={formatTerm(timetable, today)}
        hasChevron
        onPress={() => navigation.navigate('Term')}
      />
      <ListRow
        icon="daysOff"
        label="Days off"
        value={daysOff.length > 0 ? formatCount(countDates(daysOff), 'day') : 'None'}
        hasChevron
        onPress={() => navigation.navigate('DaysOff')}
      />
    </ListSection>
  );
};
