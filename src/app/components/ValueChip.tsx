import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  text: string;
  isExpanded: boolean;
  onPress: () => void;
  isInvalid?: boolean;
  isDisabled?: boolean;
};

/** Shows a value, such as a time, and toggles its inline picker. The accessibility label is "<label>, <text>". */
export const ValueChip = ({ label, text, isExpanded, onPress, isInvalid, isDisabled }: Props): ReactElement => {
  const { colors } = useTheme();
  const validColor = isExpanded ? 'accentOnField' : 'text';
  const color = isInvalid ? 'danger' : validColor;

  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors.field, borderColor: isExpanded ? colors[color] : colors.field },
          isDisabled && styles.readOnly,
        ]}
      >
        <Typography weight="medium" color={color} isTabular>
          {text}
        </Typography>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The value is still information, so a disabled chip loses its field instead of its contrast.
  target: { justifyContent: 'center', flexShrink: 1, minHeight: sizes.touchTarget, opacity: 1 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm + 2,
    borderWidth: 1.5,
    borderRadius: radii.field,
  },
  readOnly: { backgroundColor: 'transparent', borderWidth: 0, minWidth: 0, paddingHorizontal: 0 },
});
