import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getPlacementRectangle, type GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { useTheme } from '../../../contexts/ThemeContext';
import { spacing, typography } from '../../../styles/theme';
import { DurationLabel } from './DurationLabel';
import { getGhostStyle } from './ghostStyle';

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { outcome: SharedValue<DragOutcome | null>; fontScale: number };

/** The event that is being drawn. */
export const GhostBlock = ({ axis, columns, outcome, fontScale }: Props): ReactElement => {
  const { colors } = useTheme();

  const frameStyle = useAnimatedStyle(() => {
    const placement = outcome.get()?.placement;
    if (!placement) return { opacity: 0 };
    const { left, top, width, height } = getPlacementRectangle(axis, columns, placement);
    return { opacity: 1, width, height, transform: [{ translateX: left }, { translateY: top }] };
  });

  return (
    <Animated.View testID="drag-block" style={[styles.block, getGhostStyle(colors.accent), frameStyle]}>
      <DurationLabel
        axis={axis}
        columns={columns}
        outcome={outcome}
        fontScale={fontScale}
        minBlockHeight={typography.caption.lineHeight * fontScale + spacing.xs}
        style={[styles.duration, { color: colors.accentOnField }]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  block: { justifyContent: 'center' },
  duration: { width: '100%', textAlign: 'center' },
});
