import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { MAX_TITLE_FONT_SCALE, spacing } from '../styles/theme';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Typography } from './Typography';
import { createWrappingInputProps } from './wrappingInputProps';

type Props = InputProps & { onChangeText: (text: string) => void; error?: string };

/** An underlined field. The `title` variant wraps, and shows `label` as its placeholder instead of above the text. */
export const TextField = ({ error, onChangeText, onFocus, onBlur, ...inputProps }: Props): ReactElement => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isTitle = inputProps.variant === 'title';
  const variantProps = isTitle
    ? {
        ...createWrappingInputProps(onChangeText),
        placeholder: inputProps.label,
        maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
        style: styles.title,
      }
    : { onChangeText };
  const isHighlighted = !inputProps.readOnly && (isFocused || isTitle);
  const validUnderlineColor = isHighlighted ? colors.accent : colors.control;

  return (
    <View>
      {!isTitle && (
        <Typography aria-hidden variant="caption" color="secondaryText">
          {inputProps.label}
        </Typography>
      )}
      <View style={[styles.underline, { borderColor: error ? colors.danger : validUnderlineColor }]}>
        <Input
          {...variantProps}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  underline: { borderBottomWidth: 1.5 },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
