import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { createComparison, getComparisonColor } from '../../../entities/comparison';
import { describeEvent } from '../../../entities/eventDescription';
import type { Block } from '../../../entities/gridLayout';
import { formatShortDate, getWeekFirstDate, shiftDate, toIsoDate } from '../../../entities/isoDate';
import { AppBar } from '../../components/AppBar';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useTheme } from '../../contexts/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useHour24 } from '../../hooks/useHour24';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import type { RootStackParamList } from '../../navigation/routes';
import { spacing } from '../../styles/theme';
import { ComparisonGrid } from './ComparisonGrid';
import { FreeTimeList } from './FreeTimeList';
import { Legend } from './Legend';

const DEFAULT_MIN_DURATION = 30;
const MIN_TWO_PANE_WIDTH = 640;
/** The share of the window that the grid takes above the list, so that the list starts on the first screen. */
const STACKED_GRID_HEIGHT_RATIO = 0.64;

export const CompareScreen = ({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Compare'>): ReactElement | null => {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const hour24 = useHour24();
  const allTimetables = useTimetableStore((state) => state.timetables);
  const [weekOffset, setWeekOffset] = useState(0);
  const [minDuration, setMinDuration] = useState(DEFAULT_MIN_DURATION);
  const firstDate = shiftDate(getWeekFirstDate(toIsoDate(useNow()), useSettings().weekStart), weekOffset * 7);
  const weekText = weekOffset === 0 ? 'This week' : `Week of ${formatShortDate(firstDate)}`;
  useChangeAnnouncement(weekText);

  const timetables = route.params.timetableIds.flatMap((id) =>
    allTimetables.filter((timetable) => timetable.id === id),
  );
  const [firstTimetable, ...otherTimetables] = timetables;
  if (!firstTimetable) return null;
  const comparison = createComparison([firstTimetable, ...otherTimetables], firstDate);
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH;

  const getBlockProps = ({ event }: Block) => {
    const owner = timetables.find((_, index) => getComparisonColor(index) === event.color);
    return {
      accessible: true,
      role: 'img',
      'aria-label': `${owner?.name}: ${describeEvent(event, null, hour24)}`,
    } as const;
  };

  const grid = (
    <>
      <Legend timetables={timetables} />
      <ComparisonGrid
        comparison={comparison}
        minDuration={minDuration}
        style={hasTwoPanes ? styles.fill : { height: height * STACKED_GRID_HEIGHT_RATIO }}
        getBlockProps={getBlockProps}
      />
    </>
  );
  const list = (
    <FreeTimeList
      comparison={comparison}
      firstDate={firstDate}
      minDuration={minDuration}
      onMinDurationChange={setMinDuration}
    />
  );

  return (
    <Screen
      appBar={
        <AppBar
          title="Free time"
          subtitle={weekText}
          left={<BackButton />}
          right={
            <>
              <IconButton icon="chevronLeft" label="Previous week" onPress={() => setWeekOffset(weekOffset - 1)} />
              <IconButton icon="chevronRight" label="Next week" onPress={() => setWeekOffset(weekOffset + 1)} />
            </>
          }
        />
      }
    >
      {hasTwoPanes ? (
        <View style={styles.panes}>
          <View style={styles.fill}>{grid}</View>
          <View style={[styles.listPane, { borderColor: colors.divider }]}>
            <ScrollContent>{list}</ScrollContent>
          </View>
        </View>
      ) : (
        <ScrollView>
          {grid}
          <View style={[styles.listBelow, { borderColor: colors.divider }]}>{list}</View>
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: 320, borderLeftWidth: 1 },
  listBelow: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xl, borderTopWidth: 1 },
});
