import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useFocusReturn } from '../contexts/FocusScopeContext';
import { opacities } from '../styles/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a `Pressable` that dims while pressed or disabled. `role` defaults to `button`. */
export const Touchable = ({ style, onPress, ...pressableProps }: Props): ReactElement => {
  const { controlRef, recordPress } = useFocusReturn();

  return (
    <Pressable
      ref={controlRef}
      role="button"
      style={({ pressed }) => [pressableProps.disabled && styles.disabled, style, pressed && styles.pressed]}
      onPress={(event) => {
        recordPress();
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
