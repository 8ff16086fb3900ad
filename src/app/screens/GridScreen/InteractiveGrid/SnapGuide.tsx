import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import type { DragOutcome } from '../../../../entities/worklets/placement';
import { getOffset, type TimeAxis } from '../../../../entities/worklets/timeAxis';
import { useTheme } from '../../../contexts/ThemeContext';
import { SHORT_ANIMATION_DURATION_MS } from '../../../styles/theme';

const HEIGHT = 2;

type Props = { axis: TimeAxis; outcome: SharedValue<DragOutcome | null> };

export const SnapGuide = ({ axis, outcome }: Props): ReactElement => {
  const { colors } = useTheme();

  const offset = useDerivedValue(() => {
    const current = outcome.get();
    return current && current.guideMin !== null ? getOffset(axis, current.placement.day, current.guideMin) : null;
  });

  const animatedStyle = useAnimatedStyle(() => {
    const top = offset.get();
    if (top === null) return { opacity: 0 };
    return {
      opacity: withTiming(1, { duration: SHORT_ANIMATION_DURATION_MS }),
      transform: [{ translateY: top - HEIGHT / 2 }],
    };
  });

  return (
    <Animated.View testID="snap-guide" style={[styles.guide, animatedStyle]}>
      <Svg width="100%" height={HEIGHT}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.accent} strokeWidth={1.5} strokeDasharray="4 3" />
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  guide: { position: 'absolute', left: 0, right: 0, height: HEIGHT },
});
