import { type ReactElement, type Ref, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { useTheme } from '../contexts/ThemeContext';
import { type ColorToken, fontFamilies, typography } from '../styles/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fontFamilies;
  color?: ColorToken;
  /** Gives all digits the same width. Use it for times. */
  isTabular?: boolean;
  ref?: Ref<Text>;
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
  const maxFontScale = useContext(MaxFontScaleContext);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && weightStyles[weight],
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const variantStyles = StyleSheet.create(typography);

const weightStyles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  semiBold: { fontFamily: fontFamilies.semiBold },
  bold: { fontFamily: fontFamilies.bold },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
