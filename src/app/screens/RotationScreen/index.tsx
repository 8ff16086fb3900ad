import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toIsoDate } from '../../../entities/isoDate';
import { getRotationReferenceDate, getRotationSpan } from '../../../entities/rotationCalendar';
import { selectOpenTimetable } from '../../../usecases/timetableStore';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { EmptyState } from '../../components/EmptyState';
import { LockedBanner } from '../../components/LockedBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { spacing } from '../../styles/theme';
import { RotationOptions } from './RotationOptions';
import { UpcomingWeeks } from './UpcomingWeeks';
import { WeekCountRow } from './WeekCountRow';

/** Each control applies its change at once, as one undo step. */
export const RotationScreen = (): ReactElement | null => {
  const timetable = useTimetableStore(selectOpenTimetable);
  const today = toIsoDate(useNow());
  const { weekStart } = useSettings();
  if (!timetable) return null;

  const referenceSpan = getRotationSpan(timetable, getRotationReferenceDate(timetable, today), weekStart);

  return (
    <Screen appBar={<AppBar title="Rotating weeks" subtitle={timetable.name} left={<BackButton />} />}>
      <LockedBanner timetable={timetable} />
      <ScrollContent contentStyle={styles.content}>
        <WeekCountRow timetable={timetable} referenceSpan={referenceSpan} />
        {timetable.rotationWeekCount === 1 ? (
          <EmptyState
            icon="repeat"
            title="Every week is the same"
            message="If you have an A week and a B week, choose 2 weeks. Each event can then run every week or only in some."
          />
        ) : (
          <>
            <RotationOptions timetable={timetable} referenceSpan={referenceSpan} today={today} />
            <UpcomingWeeks timetable={timetable} afterDate={referenceSpan.firstDate} today={today} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});
