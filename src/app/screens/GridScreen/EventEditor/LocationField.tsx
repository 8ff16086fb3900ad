import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../../entities/eventDraft';
import { FieldError } from '../../../components/FieldError';
import { Input } from '../../../components/Input';
import { ListRow } from '../../../components/ListRow';

export const LocationField = ({ onEdit }: { onEdit: () => void }): ReactElement => {
  const { field, fieldState } = useController<EventDraft, 'location'>({ name: 'location' });

  const changeLocation = (text: string) => {
    onEdit();
    field.onChange(text);
  };

  return (
    <View>
      <View style={styles.row}>
        <View aria-hidden>
          <ListRow icon="location" label="Location" />
        </View>
        <Input
          ref={field.ref}
          label="Location"
          placeholder="Room or address"
          value={field.value}
          onChangeText={changeLocation}
          returnKeyType="done"
          style={styles.input}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  input: { flex: 1, minWidth: 0, textAlign: 'right' },
});
