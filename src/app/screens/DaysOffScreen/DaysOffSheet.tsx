import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { moveFirstDate } from '../../../entities/daysOffEdits';
import { type DaysOff, daysOffSchema } from '../../../entities/schoolYear';
import { DateRow } from '../../components/DateRow';
import { FormSheet } from '../../components/FormSheet';
import { ListSection } from '../../components/ListSection';
import { TextField } from '../../components/TextField';
import { spacing } from '../../styles/theme';

type Props = {
  isOpen: boolean;
  /** Without it, the sheet adds an entry, which starts as `today`. */
  entry?: DaysOff;
  today: string;
  onSubmit: (entry: DaysOff) => void;
  onClose: () => void;
};

export const DaysOffSheet = ({ isOpen, entry, today, onSubmit, onClose }: Props): ReactElement => {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(daysOffSchema),
    defaultValues: entry ?? { name: '', firstDate: today, lastDate: today },
    mode: 'onChange',
  });
  const name = useController({ control, name: 'name' });
  const first = useController({ control, name: 'firstDate' });
  const last = useController({ control, name: 'lastDate' });
  const range = { firstDate: first.field.value, lastDate: last.field.value };

  const changeFirstDate = (firstDate: string) => {
    first.field.onChange(firstDate);
    last.field.onChange(moveFirstDate(range, firstDate).lastDate);
  };

  return (
    <FormSheet
      isOpen={isOpen}
      title={entry ? 'Edit days off' : 'New days off'}
      confirm={{ label: 'Save', onPress: handleSubmit((saved) => onSubmit(saved)) }}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <TextField
          ref={name.field.ref}
          label="Name"
          variant="title"
          placeholder="Holiday name"
          value={name.field.value}
          onChangeText={name.field.onChange}
          error={name.fieldState.error?.message}
          autoFocus={!entry}
        />
        <ListSection footer="For a single day, keep both dates the same.">
          <DateRow label="First day" value={range.firstDate} onChange={changeFirstDate} range={range} />
          <DateRow
            label="Last day"
            value={range.lastDate}
            onChange={last.field.onChange}
            range={range}
            error={last.fieldState.error?.message}
          />
        </ListSection>
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
