import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_TITLE_FONT_SCALE, spacing } from '../styles/theme';
import { TextField } from './TextField';
import { createWrappingInputProps } from './wrappingInputProps';

type Props = Pick<ComponentProps<typeof TextField>, 'ref' | 'value' | 'error' | 'autoFocus'> & {
  onChangeText: (title: string) => void;
};

/** The title of an event or a preset. */
export const TitleTextField = ({ onChangeText, ...fieldProps }: Props): ReactElement => (
  <TextField
    label="Title"
    variant="title"
    maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    // iOS applies a pending correction on blur, which would overwrite a chosen suggestion.
    autoCorrect={false}
    {...createWrappingInputProps(onChangeText)}
    style={styles.input}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  input: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
