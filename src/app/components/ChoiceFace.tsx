import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '../styles/theme';
import { Typography } from './Typography';

/** A read-only choice is still information, so it loses its accent instead of its contrast. */
const COLORS = {
  enabled: { selectedFill: 'accent', unselectedText: 'text' },
  disabled: { selectedFill: 'secondaryText', unselectedText: 'secondaryText' },
} as const;

type Props = { text: string; isSelected: boolean; isDisabled?: boolean };

/** The visible part of a chip or a segment. It fills the height of its touch target. */
export const ChoiceFace = ({ text, isSelected, isDisabled }: Props): ReactElement => {
  const { colors } = useTheme();
  const { selectedFill, unselectedText } = COLORS[isDisabled ? 'disabled' : 'enabled'];

  return (
    <View style={[styles.face, { backgroundColor: colors[isSelected ? selectedFill : 'field'] }]}>
      <Typography
        variant="label"
        weight={isSelected ? 'semiBold' : 'medium'}
        color={isSelected ? 'onAccent' : unselectedText}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {text}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radii.field,
  },
  text: { textAlign: 'center' },
});
