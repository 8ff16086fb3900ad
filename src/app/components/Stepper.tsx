import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { clamp } from '../../entities/worklets/time';
import { useTheme } from '../contexts/ThemeContext';
import { useFontScale } from '../hooks/useFontScale';
import { fontFamilies, radii, sizes, spacing } from '../styles/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Typography } from './Typography';

const DIGIT_WIDTH = 10;
const MIN_VALUE_WIDTH = 52;
const FIELD_INSET = (sizes.touchTarget - sizes.field) / 2;

type Props = {
  label: string;
  value: number;
  /** The buttons stay within `min` and `max`. A typed number is reported as it is, for the form to validate. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Shown after the number, such as "min". */
  unit?: string;
  /** Shows the returned text in place of the editable number. */
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
};

export const Stepper = ({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
  formatValue,
  isDisabled,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const [isCleared, setIsCleared] = useState(false);
  const digits = isCleared ? '' : String(value);

  const handleChangeText = (text: string) => {
    const typedDigits = text.replace(/\D/g, '');
    setIsCleared(typedDigits === '');
    if (typedDigits !== '') onChange(Number(typedDigits));
  };

  const addToValue = (difference: number) => {
    const nextValue = clamp(value + difference, min, max);
    setIsCleared(false);
    onChange(nextValue);
    // The screen reader's focus stays on the button, which does not contain the value.
    AccessibilityInfo.announceForAccessibility(formatValue?.(nextValue) ?? [nextValue, unit].join(' ').trim());
  };

  return (
    <View style={styles.stepper}>
      <View style={[styles.field, { backgroundColor: colors.field }]} />
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        size={18}
        isDisabled={isDisabled || value <= min}
        onPress={() => addToValue(-step)}
      />
      <View style={[styles.value, { minWidth: MIN_VALUE_WIDTH * fontScale }]}>
        {formatValue ? (
          <Typography weight="medium" isTabular>
            {formatValue(value)}
          </Typography>
        ) : (
          <Input
            label={label}
            value={digits}
            onChangeText={handleChangeText}
            onBlur={() => setIsCleared(false)}
            readOnly={isDisabled}
            inputMode="numeric"
            // The number pad of iOS has no key that closes it without this.
            returnKeyType="done"
            maxLength={String(max).length}
            selectTextOnFocus
            hitSlop={spacing.lg}
            style={[styles.input, { width: (Math.max(digits.length, 1) * DIGIT_WIDTH + spacing.xs) * fontScale }]}
          />
        )}
        {!!unit && <Typography weight="medium">{unit}</Typography>}
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        size={18}
        isDisabled={isDisabled || value >= max}
        onPress={() => addToValue(step)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  field: { position: 'absolute', top: FIELD_INSET, bottom: FIELD_INSET, left: 0, right: 0, borderRadius: radii.field },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  input: { fontFamily: fontFamilies.medium, fontVariant: ['tabular-nums'], textAlign: 'center' },
});
