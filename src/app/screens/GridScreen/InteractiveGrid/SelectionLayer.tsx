import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Rectangle } from '../../../../entities/worklets/gridGeometry';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii, SHORT_ANIMATION_DURATION_MS } from '../../../styles/theme';

const OUTLINE_WIDTH = 2;
/** From the block to the outer edge of the outline. */
const OUTSET = OUTLINE_WIDTH + 1;
const HANDLE_HEIGHT = 9;
const HANDLE_WIDTH = 26;
const HANDLE_OFFSET = -(HANDLE_HEIGHT + OUTLINE_WIDTH) / 2;

type Props = { frame: Rectangle; gridHeight: number; hasHandles: boolean };

/** Outlines the selected block. It fades in, which also marks the drop of a lifted block. */
export const SelectionLayer = ({ frame, gridHeight, hasHandles }: Props): ReactElement => {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: SHORT_ANIMATION_DURATION_MS })), [opacity]);

  const outlineFrame = {
    left: frame.left - OUTSET,
    top: frame.top - OUTSET,
    width: frame.width + 2 * OUTSET,
    height: frame.height + 2 * OUTSET,
  };
  // The scroll view would clip a handle at the top or bottom of the grid, so there it moves inside the block.
  const top = Math.max(HANDLE_OFFSET, -outlineFrame.top - OUTLINE_WIDTH);
  const bottom = Math.max(HANDLE_OFFSET, outlineFrame.top + outlineFrame.height - gridHeight - OUTLINE_WIDTH);
  const handleColors = { borderColor: colors.text, backgroundColor: colors.background };

  return (
    <Animated.View
      testID="selection-outline"
      style={[styles.outline, outlineFrame, { borderColor: colors.text, opacity }]}
    >
      {hasHandles && <View testID="start-handle" style={[styles.handle, handleColors, { top }]} />}
      {hasHandles && <View testID="end-handle" style={[styles.handle, handleColors, { bottom }]} />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    alignItems: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.block + OUTSET,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.pill,
  },
});
