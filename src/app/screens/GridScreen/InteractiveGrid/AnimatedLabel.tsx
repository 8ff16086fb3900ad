import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';

import { MAX_GRID_FONT_SCALE } from '../../../components/WeekGrid/GridText';
import { fontFamilies, typography } from '../../../styles/theme';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type Props = { text: DerivedValue<string>; style: StyleProp<TextStyle>; testID: string };

/** Text that changes without a render. `TextInput` is the only view whose text is a native prop. */
export const AnimatedLabel = ({ text, style, testID }: Props): ReactElement => {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));

  return (
    <AnimatedTextInput
      readOnly
      testID={testID}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      animatedProps={animatedProps}
      style={[styles.label, style]}
    />
  );
};

const styles = StyleSheet.create({
  label: {
    padding: 0,
    fontFamily: fontFamilies.semiBold,
    fontSize: typography.micro.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
