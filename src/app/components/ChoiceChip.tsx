import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes } from '../styles/theme';
import { ChoiceFace } from './ChoiceFace';
import { Touchable } from './Touchable';

/** The gap between chips is part of the touch target. A row of chips offsets it with a negative margin. */
export const CHIP_INSET = 3;

type Props = {
  role: 'radio' | 'checkbox';
  /** For screen readers. */
  label: string;
  text: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export const ChoiceChip = ({ role, label, text, isSelected, isDisabled, onPress, style }: Props): ReactElement => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isSelected}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.target, style]}
  >
    <ChoiceFace text={text} isSelected={isSelected} isDisabled={isDisabled} />
  </Touchable>
);

const styles = StyleSheet.create({
  // `ChoiceFace` shows the disabled state, so `opacity` overrides the dimming of `Touchable`.
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: CHIP_INSET,
    opacity: 1,
  },
});
