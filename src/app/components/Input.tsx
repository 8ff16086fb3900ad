import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { MAX_FONT_SCALE, sizes, typography } from '../styles/theme';
import { IsInsideSheetContext } from './Sheet/IsInsideSheetContext';

export type InputProps = TextInputProps & { label: string; variant?: 'body' | 'title'; ref?: Ref<TextInput> };

/** A text input without decoration. Inside a `Sheet`, it makes the sheet follow the keyboard. */
export const Input = ({ label, variant = 'body', style, ...inputProps }: InputProps): ReactElement => {
  const { colors } = useTheme();
  const isInsideSheet = useContext(IsInsideSheetContext);
  const NativeInput = (isInsideSheet ? BottomSheetTextInput : TextInput) as ComponentType<TextInputProps>;
  // `lineHeight` is left out: it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];

  return (
    <NativeInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, padding: 0 },
});
