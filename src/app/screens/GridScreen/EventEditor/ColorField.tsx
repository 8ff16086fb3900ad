import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EventDraft } from '../../../../entities/eventDraft';
import { ColorPicker } from '../../../components/ColorPicker';
import { useFieldError } from './useFieldError';

export const ColorField = ({ onEdit }: { onEdit: () => void }): ReactElement => {
  const { field } = useController<EventDraft, 'color'>({ name: 'color' });
  const error = useFieldError('color');

  const changeColor = (color: string) => {
    onEdit();
    field.onChange(color);
  };

  return <ColorPicker value={field.value} onChange={changeColor} error={error} />;
};
