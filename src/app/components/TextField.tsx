import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Typography } from './Typography';

type Props = InputProps & { error?: string };

/** An underlined field. The `title` variant shows `label` as its placeholder instead of above the text. */
export const TextField = ({ error, onFocus, onBlur, ...inputProps }: Props): ReactElement => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isTitle = inputProps.variant === 'title';
  const validUnderlineColor = isFocused || isTitle ? colors.accent : colors.control;

  return (
    <View>
      {!isTitle && (
        <Typography aria-hidden variant="caption" color="secondaryText">
          {inputProps.label}
        </Typography>
      )}
      <View style={[styles.underline, { borderColor: error ? colors.danger : validUnderlineColor }]}>
        <Input
          placeholder={isTitle ? inputProps.label : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  underline: { borderBottomWidth: 1.5 },
});
