import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { TimetableDetails } from '../../../entities/timetable';
import type { InputProps } from '../Input';
import { TextField } from '../TextField';

type Props = Pick<InputProps, 'autoFocus' | 'readOnly' | 'onSubmitEditing'> & { control: Control<TimetableDetails> };

export const NameField = ({ control, ...inputProps }: Props): ReactElement => {
  const { field, fieldState } = useController({ control, name: 'name' });

  return (
    <TextField
      ref={field.ref}
      label="Name"
      variant="title"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
};
