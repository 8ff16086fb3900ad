import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { CalendarExportOptions } from '../../../entities/calendarEntry';
import { DateRow } from '../../components/DateRow';
import { ListSection } from '../../components/ListSection';

type Props = { control: Control<CalendarExportOptions>; footer?: string };

export const DatesSection = ({ control, footer }: Props): ReactElement => {
  const first = useController({ control, name: 'firstDate', rules: { deps: 'lastDate' } });
  const last = useController({ control, name: 'lastDate' });
  const range = { firstDate: first.field.value, lastDate: last.field.value };

  return (
    <ListSection title="Dates" footer={footer}>
      <DateRow label="First day" value={range.firstDate} onChange={first.field.onChange} range={range} />
      <DateRow
        label="Last day"
        value={range.lastDate}
        onChange={last.field.onChange}
        range={range}
        error={last.fieldState.error?.message}
      />
    </ListSection>
  );
};
