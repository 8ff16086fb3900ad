import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { WeekView } from '../../../../entities/weekView';
import { zoomFormSchema } from '../../../../entities/zoomRange';
import { FieldError } from '../../../components/FieldError';
import { FormSheet } from '../../../components/FormSheet';
import { useServices } from '../../../contexts/ServiceContext';
import { RangeList } from './RangeList';
import { ZoomPreview } from './ZoomPreview';

type Props = { isOpen: boolean; view: WeekView; onClose: () => void };

export const ZoomSheet = ({ isOpen, view, onClose }: Props): ReactElement => {
  const { timetable, inactiveEventIds } = view;
  const { editService } = useServices();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(zoomFormSchema),
    defaultValues: { zoomRanges: timetable.zoomRanges },
    mode: 'onChange',
  });
  // The list is one field, because a change to one range can cause or resolve an overlap in another.
  const { field } = useController({ control, name: 'zoomRanges' });
  const { errors, isDirty } = formState;
  const draft = { ...timetable, zoomRanges: field.value };

  const saveRanges = handleSubmit((values) => {
    const zoomRanges = [...values.zoomRanges].sort((first, second) => first.startMin - second.startMin);
    const result = editService.setOptions(timetable.id, { zoomRanges });
    if (!result.ok) return setError('root', { message: result.message });

    onClose();
    reset({ zoomRanges });
  });

  const discardRanges = () => {
    onClose();
    reset();
  };

  return (
    <FormSheet
      isOpen={isOpen}
      title="Zoom"
      confirm={{ label: 'Save', onPress: saveRanges }}
      hasChanges={isDirty}
      onClose={discardRanges}
    >
      <FieldError message={errors.root?.message} />
      <ZoomPreview timetable={draft} inactiveEventIds={inactiveEventIds} />
      <RangeList
        timetable={draft}
        errorMessages={field.value.map((_, index) => errors.zoomRanges?.[index]?.endMin?.message)}
        onChange={field.onChange}
      />
    </FormSheet>
  );
};
