import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TRACK_PADDING = 3;

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: Props<Value>): ReactElement => {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.field }]}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.accent }]}>
              <Typography
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'onAccent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.field + TRACK_PADDING },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.field },
  label: { textAlign: 'center' },
});
