import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { type Timetable, timetableDetailsSchema } from '../../../entities/timetable';
import { getTimetableDetails } from '../../../entities/timetableDetails';
import { FormSheet } from '../../components/FormSheet';
import { NameField } from '../../components/TimetableFields/NameField';
import { useServices } from '../../contexts/ServiceContext';

type Props = { isOpen: boolean; timetable: Timetable; onClose: () => void };

export const RenameSheet = ({ isOpen, timetable, onClose }: Props): ReactElement => {
  const { editService } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(timetableDetailsSchema),
    defaultValues: getTimetableDetails(timetable),
    mode: 'onChange',
  });

  const saveName = handleSubmit(({ name }) => {
    const result = editService.applyEdit(timetable.id, 'Rename timetable', (current) => ({ ...current, name }));
    if (result.ok) onClose();
    else setError('name', { message: result.message });
  });

  return (
    <FormSheet
      isOpen={isOpen}
      title="Rename timetable"
      confirm={{ label: 'Save', onPress: saveName }}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <NameField control={control} autoFocus onSubmitEditing={() => saveName()} />
    </FormSheet>
  );
};
