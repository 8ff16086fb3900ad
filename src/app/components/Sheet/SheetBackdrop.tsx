import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';

type Props = {
  /** -1 when the sheet is off screen and 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
};

export const SheetBackdrop = ({ animatedIndex, onPress }: Props): ReactElement => {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable role="button" aria-label="Close sheet" onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
};
