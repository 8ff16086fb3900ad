import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import type { CalendarExportOptions } from '../../../entities/calendarEntry';
import { getSelectableRange } from '../../../entities/calendarRange';
import type { DateRange } from '../../../entities/isoDate';
import { DatePicker } from '../../components/DatePicker';
import { ListSection } from '../../components/ListSection';
import { PickerRow } from '../../components/PickerRow';
import { useServices } from '../../contexts/ServiceContext';
import { formatDate } from './calendarText';

type Props = { control: Control<CalendarExportOptions> };

const DateRow = ({ control, name, label }: Props & { name: keyof DateRange; label: string }): ReactElement => {
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name, rules: { deps: 'lastDate' } });
  const [firstDate, lastDate] = useWatch({ control, name: ['firstDate', 'lastDate'] });

  return (
    <PickerRow label={label} text={formatDate(field.value)} error={fieldState.error?.message}>
      <DatePicker
        value={field.value}
        onChange={field.onChange}
        selectableRange={getSelectableRange(clock.getNow())}
        highlightedRange={{ firstDate, lastDate }}
      />
    </PickerRow>
  );
};

export const DatesSection = ({ control, footer }: Props & { footer?: string }): ReactElement => (
  <ListSection title="Dates" footer={footer}>
    <DateRow control={control} name="firstDate" label="First day" />
    <DateRow control={control} name="lastDate" label="Last day" />
  </ListSection>
);
