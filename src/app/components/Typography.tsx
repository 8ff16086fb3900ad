import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type ColorToken, fontFamilies, MAX_FONT_SCALE, typography } from '../styles/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fontFamilies;
  color?: ColorToken;
  /** Gives all digits the same width. Use it for times. */
  isTabular?: boolean;
};

export const Typography = ({
  variant = 'body',
  weight,
  color = 'text',
  isTabular,
  style,
  ...textProps
}: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
