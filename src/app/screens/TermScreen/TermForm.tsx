import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countTermWeeks, termSchema } from '../../../entities/term';
import type { Timetable } from '../../../entities/timetable';
import { formatCount } from '../../../entities/timetableSummary';
import { DateRow } from '../../components/DateRow';
import { FormScreen } from '../../components/FormScreen';
import { ListSection } from '../../components/ListSection';
import { LockedBanner } from '../../components/LockedBanner';
import { ScrollContent } from '../../components/ScrollContent';
import { Typography } from '../../components/Typography';
import { useTimetableEdit } from '../../hooks/useTimetableEdit';
import { spacing } from '../../styles/theme';

export const TermForm = ({ timetable }: { timetable: Timetable }): ReactElement => {
  const { id, locked, termStartDate, termEndDate } = timetable;
  const applyEdit = useTimetableEdit(id);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(termSchema),
    defaultValues: { termStartDate, termEndDate },
    mode: 'onChange',
  });
  const start = useController({ control, name: 'termStartDate', rules: { deps: 'termEndDate' } });
  const end = useController({ control, name: 'termEndDate' });
  const range = { firstDate: start.field.value ?? null, lastDate: end.field.value ?? null };
  const weekCount = countTermWeeks({ termStartDate: range.firstDate, termEndDate: range.lastDate });

  const saveTerm = handleSubmit((term) => setIsSaved(applyEdit('Change term', (current) => ({ ...current, ...term }))));

  return (
    <FormScreen
      title="Term"
      confirm={{ label: 'Save', onPress: saveTerm, isDisabled: locked }}
      hasChanges={formState.isDirty}
      isSaved={isSaved}
    >
      <LockedBanner timetable={timetable} />
      <ScrollContent contentStyle={styles.content}>
        <Typography variant="label" color="secondaryText">
          Events, alerts and widgets run only during the term. Set either day, both or neither.
        </Typography>
        <ListSection footer={weekCount ? `This term lasts ${formatCount(weekCount, 'week')}.` : undefined}>
          <DateRow
            label="First day"
            value={range.firstDate}
            onChange={start.field.onChange}
            onClear={() => start.field.onChange(null)}
            range={range}
            isDisabled={locked}
          />
          <DateRow
            label="Last day"
            value={range.lastDate}
            onChange={end.field.onChange}
            onClear={() => end.field.onChange(null)}
            range={range}
            error={end.fieldState.error?.message}
            isDisabled={locked}
          />
        </ListSection>
      </ScrollContent>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm },
});
