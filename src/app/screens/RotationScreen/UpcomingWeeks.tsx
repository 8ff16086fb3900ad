import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateRange } from '../../../entities/isoDate';
import { formatRotationWeek } from '../../../entities/rotation';
import { listNextSpans } from '../../../entities/rotationCalendar';
import type { Timetable } from '../../../entities/timetable';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../styles/theme';

const LISTED_WEEK_COUNT = 6;

type Props = { timetable: Timetable; afterDate: string; today: string };

/** Lets the user compare the rotation with the school's calendar. */
export const UpcomingWeeks = ({ timetable, afterDate, today }: Props): ReactElement => {
  const { weekStart } = useSettings();

  return (
    <View style={styles.section}>
      <ListSection title="Coming up">
        {listNextSpans(timetable, afterDate, weekStart, LISTED_WEEK_COUNT).map((span) => (
          <ListRow
            key={span.firstDate}
            label={formatDateRange(span, today)}
            value={span.isPaused ? 'Paused' : `Week ${formatRotationWeek(span.weekIndex)}`}
          />
        ))}
      </ListSection>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xl },
});
