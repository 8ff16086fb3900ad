import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../styles/theme';
import type { ShownWeek } from '../useShownWeek';
import { RotationTabs } from './RotationTabs';
import { WeekLabel } from './WeekLabel';

export const WeekSwitch = ({ week }: { week: ShownWeek }): ReactElement => {
  const { timetable, weekIndex } = week.view;
  const hasRotation = timetable.rotationWeekCount > 1;

  return (
    <View style={[styles.row, hasRotation && styles.spread]}>
      <View style={styles.stepper}>
        <IconButton icon="chevronLeft" label="Previous week" size={22} onPress={() => week.showAdjacentWeek(-1)} />
        <WeekLabel week={week} />
        <IconButton icon="chevronRight" label="Next week" size={22} onPress={() => week.showAdjacentWeek(1)} />
      </View>
      {hasRotation && (
        <RotationTabs weekCount={timetable.rotationWeekCount} value={weekIndex} onChange={week.showRotationWeek} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  spread: { justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
