import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../../entities/eventDraft';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { Input } from '../../../components/Input';
import { useTheme } from '../../../contexts/ThemeContext';
import { sizes, spacing } from '../../../styles/theme';

export const NotesField = (): ReactElement => {
  const { colors } = useTheme();
  const { field, fieldState } = useController<EventDraft, 'notes'>({ name: 'notes' });

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name="notes" size={20} color={colors.secondaryText} />
        </View>
        <Input
          ref={field.ref}
          label="Notes"
          placeholder="Notes"
          value={field.value}
          onChangeText={field.onChange}
          multiline
          style={styles.input}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  icon: { justifyContent: 'center', height: sizes.row },
  input: {
    flex: 1,
    minHeight: sizes.row,
    maxHeight: 160,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
});
