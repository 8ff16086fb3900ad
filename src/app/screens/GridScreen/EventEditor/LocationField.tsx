import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../../entities/eventDraft';
import { Input } from '../../../components/Input';
import { Typography } from '../../../components/Typography';
import { createWrappingInputProps } from '../../../components/wrappingInputProps';
import { useFontScale } from '../../../hooks/useFontScale';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../styles/theme';
import { InputRow } from './InputRow';
import { useFieldError } from './useFieldError';

export const LocationField = ({ onEdit }: { onEdit: () => void }): ReactElement => {
  const { field } = useController<EventDraft, 'location'>({ name: 'location' });
  const error = useFieldError('location');
  const isInline = useFontScale() <= MAX_BAR_FONT_SCALE;

  const changeLocation = (text: string) => {
    onEdit();
    field.onChange(text);
  };

  return (
    <InputRow icon="location" error={error}>
      <View style={isInline && styles.inline}>
        <View aria-hidden style={styles.label}>
          <Typography>Location</Typography>
        </View>
        <Input
          ref={field.ref}
          label="Location"
          placeholder="Room or address"
          value={field.value}
          {...createWrappingInputProps(changeLocation)}
          style={[styles.input, isInline && styles.inlineInput]}
        />
      </View>
    </InputRow>
  );
};

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  label: { justifyContent: 'center', minHeight: sizes.row },
  input: { paddingTop: 0, paddingBottom: spacing.md, textAlignVertical: 'top' },
  inlineInput: { flex: 1, paddingTop: spacing.lg, textAlign: 'right' },
});
