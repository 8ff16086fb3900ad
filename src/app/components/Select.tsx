import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { fontFamilies, radii, sizes, typography } from '../styles/theme';

const WHEEL_HEIGHT = 160;

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

/** The platform's picker. It is a wheel on iOS and a dropdown on Android, so place it below a row, not inside one. */
export const Select = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement => {
  const { colors } = useTheme();

  // The picker does not preserve the type of a value on every platform, so the option is looked up by index.
  const handleValueChange = (_value: Value, index: number) => {
    const option = options[index];
    if (option) onChange(option.value);
  };

  return (
    <View style={[styles.container, Platform.OS !== 'ios' && { backgroundColor: colors.field }, style]}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={handleValueChange}
        dropdownIconColor={colors.secondaryText}
        style={[styles.dropdown, { color: colors.text }]}
        itemStyle={[styles.wheel, { color: colors.text }]}
      >
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            color={colors.text}
            fontFamily={fontFamilies.medium}
          />
        ))}
      </Picker>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { borderRadius: radii.field, overflow: 'hidden' },
  dropdown: { minHeight: sizes.touchTarget, fontFamily: fontFamilies.medium, fontSize: typography.body.fontSize },
  wheel: { height: WHEEL_HEIGHT, fontFamily: fontFamilies.medium, fontSize: typography.heading.fontSize },
});
