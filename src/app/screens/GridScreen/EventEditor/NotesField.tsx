import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { EventDraft } from '../../../../entities/eventDraft';
import { Input } from '../../../components/Input';
import { useFontScale } from '../../../hooks/useFontScale';
import { sizes, spacing } from '../../../styles/theme';
import { InputRow } from './InputRow';
import { useFieldError } from './useFieldError';

export const NotesField = (): ReactElement => {
  const { field } = useController<EventDraft, 'notes'>({ name: 'notes' });
  const error = useFieldError('notes');

  return (
    <InputRow icon="notes" error={error}>
      <Input
        ref={field.ref}
        label="Notes"
        placeholder="Notes"
        value={field.value}
        onChangeText={field.onChange}
        multiline
        // The padding centers the first line on the icon.
        style={[styles.input, { paddingTop: spacing.lg / useFontScale() }]}
      />
    </InputRow>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: sizes.row, maxHeight: 160, paddingBottom: spacing.xs, textAlignVertical: 'top' },
});
