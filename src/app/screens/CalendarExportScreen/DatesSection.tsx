import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { CalendarExportOptions } from '../../../entities/calendarEntry';
import { getAdjustedLastDate } from '../../../entities/calendarRange';
import { DateRow } from '../../components/DateRow';
import { ListSection } from '../../components/ListSection';
import { useServices } from '../../contexts/ServiceContext';

type Props = { control: Control<CalendarExportOptions>; footer?: string };

export const DatesSection = ({ control, footer }: Props): ReactElement => {
  const { clock } = useServices();
  const first = useController({ control, name: 'firstDate' });
  const last = useController({ control, name: 'lastDate' });
  const range = { firstDate: first.field.value, lastDate: last.field.value };

  const changeFirstDate = (firstDate: string) => {
    first.field.onChange(firstDate);
    last.field.onChange(getAdjustedLastDate(range, firstDate, clock.getNow()));
  };

  return (
    <ListSection title="Dates" footer={footer}>
      <DateRow label="First day" value={range.firstDate} range={range} onChange={changeFirstDate} />
      <DateRow
        label="Last day"
        value={range.lastDate}
        range={range}
        error={last.fieldState.error?.message}
        onChange={last.field.onChange}
      />
    </ListSection>
  );
};
