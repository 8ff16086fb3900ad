import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getPlacementRectangle, type GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { clamp, formatTime, type TimeRange } from '../../../../entities/worklets/time';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii } from '../../../styles/theme';
import { AnimatedLabel } from './AnimatedLabel';

const GAP = 2;

type Props = Pick<GridGeometry, 'axis' | 'columns'> & {
  edge: keyof TimeRange;
  outcome: SharedValue<DragOutcome | null>;
  hour24: boolean;
  fontScale: number;
};

/** The time of one edge of the dragged block, beside the column, where the finger does not cover it. */
export const DragTimeLabel = ({ axis, columns, edge, outcome, hour24, fontScale }: Props): ReactElement => {
  const { colors } = useTheme();
  const width = (hour24 ? 46 : 66) * fontScale;
  const height = 22 * fontScale;
  const gridWidth = Math.max(...columns.map((column) => column.left + column.width));

  const text = useDerivedValue(() => {
    const placement = outcome.get()?.placement;
    return placement ? formatTime(placement[edge], hour24) : '';
  });

  const positionStyle = useAnimatedStyle(() => {
    const placement = outcome.get()?.placement;
    if (!placement) return { opacity: 0 };
    const block = getPlacementRectangle(axis, columns, placement);

    const hasRoomOnLeft = block.left >= width + GAP;
    const left = hasRoomOnLeft ? block.left - width - GAP : Math.min(block.left + block.width + GAP, gridWidth - width);
    // The two labels of a short block stay apart, and both stay inside the grid.
    const startTop = clamp(
      block.top + Math.min(0, block.height - height) / 2 - height / 2,
      0,
      axis.height - 2 * height,
    );
    const endTop = clamp(block.top + block.height - height / 2, startTop + height, axis.height - height);
    return { opacity: 1, transform: [{ translateX: left }, { translateY: edge === 'startMin' ? startTop : endTop }] };
  });

  return (
    <Animated.View style={[styles.pill, { width, height, backgroundColor: colors.text }, positionStyle]}>
      <AnimatedLabel
        testID={edge === 'startMin' ? 'drag-start-label' : 'drag-end-label'}
        text={text}
        style={[styles.text, { width, color: colors.background }]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  pill: { position: 'absolute', justifyContent: 'center', borderRadius: radii.field },
  text: { textAlign: 'center' },
});
