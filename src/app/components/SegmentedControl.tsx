import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes } from '../styles/theme';
import { ChoiceFace } from './ChoiceFace';
import { Touchable } from './Touchable';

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
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          disabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <ChoiceFace text={option.label} isSelected={option.value === value} isDisabled={isDisabled} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.field + TRACK_PADDING },
  // `ChoiceFace` shows the disabled state, so `opacity` overrides the dimming of `Touchable`.
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING, opacity: 1 },
});
