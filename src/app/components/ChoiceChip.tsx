import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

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

export const ChoiceChip = ({ role, label, text, isSelected, isDisabled, onPress, style }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.field }]}>
        <Typography
          variant="label"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Typography>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: sizes.touchTarget, paddingHorizontal: CHIP_INSET },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
