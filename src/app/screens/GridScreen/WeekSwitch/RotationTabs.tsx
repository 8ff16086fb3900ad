import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRotationWeek, listRotationWeeks } from '../../../../entities/rotation';
import { describeWeeks } from '../../../../entities/weekText';
import { Touchable } from '../../../components/Touchable';
import { GridText } from '../../../components/WeekGrid/GridText';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii, sizes } from '../../../styles/theme';

const TRACK_INSET = 6;
const THUMB_INSET = 2;

type Props = { weekCount: number; value: number; onChange: (weekIndex: number) => void };

/** Its track is slimmer than its touch targets. */
export const RotationTabs = ({ weekCount, value, onChange }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <View role="tablist" aria-label="Rotation week" style={styles.tabs}>
      <View style={[styles.track, { backgroundColor: colors.field }]} />
      {listRotationWeeks(weekCount).map((weekIndex) => {
        const isSelected = weekIndex === value;

        return (
          <Touchable
            key={weekIndex}
            role="tab"
            aria-label={describeWeeks([weekIndex])}
            aria-selected={isSelected}
            onPress={() => onChange(weekIndex)}
            style={styles.tab}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.text }]}>
              <GridText variant="label" weight="semiBold" color={isSelected ? 'background' : 'text'}>
                {formatRotationWeek(weekIndex)}
              </GridText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  track: { position: 'absolute', top: TRACK_INSET, bottom: TRACK_INSET, left: 0, right: 0, borderRadius: radii.pill },
  tab: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: TRACK_INSET + THUMB_INSET,
    paddingHorizontal: THUMB_INSET,
  },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
