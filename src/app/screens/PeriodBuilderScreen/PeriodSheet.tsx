import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getPeriodNumber, type Period, type PeriodPlan } from '../../../entities/periodPlan';
import {
  createCustomizationSchema,
  customizePeriod,
  getCustomization,
  isCustomized,
  moveToStart,
  resetPeriod,
} from '../../../entities/periodPlanEdits';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { ListSection } from '../../components/ListSection';
import { TextField } from '../../components/TextField';
import { spacing } from '../../styles/theme';
import { TimeRow } from './TimeRow';

type Props = {
  isOpen: boolean;
  plan: PeriodPlan;
  period: Period;
  onChange: (plan: PeriodPlan) => void;
  onClose: () => void;
};

export const PeriodSheet = ({ isOpen, plan, period, onChange, onClose }: Props): ReactElement => {
  const { index } = period;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createCustomizationSchema(plan, index)),
    defaultValues: getCustomization(plan, period),
    mode: 'onChange',
  });
  const start = useController({ control, name: 'startMin' });
  const end = useController({ control, name: 'endMin' });
  const label = useController({ control, name: 'label' });

  const changeStart = (startMin: number) => {
    const { endMin } = moveToStart({ startMin: start.field.value, endMin: end.field.value }, startMin);
    start.field.onChange(startMin);
    setValue('endMin', endMin, { shouldDirty: true, shouldValidate: true });
  };

  const submitPeriod = handleSubmit((customization) => onChange(customizePeriod(plan, index, customization)));

  return (
    <FormSheet
      isOpen={isOpen}
      title={`Period ${getPeriodNumber(plan, index)}`}
      confirm={{ label: 'Done', onPress: submitPeriod }}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <ListSection footer="Later periods follow from this period’s end.">
          <TimeRow label="Start" value={start.field.value} onChange={changeStart} />
          <TimeRow
            label="End"
            value={end.field.value}
            onChange={end.field.onChange}
            includesEndOfDay
            error={end.fieldState.error?.message}
          />
        </ListSection>
        <TextField
          label="Label"
          placeholder="Optional, like Reg"
          value={label.field.value}
          onChangeText={label.field.onChange}
          error={label.fieldState.error?.message}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => submitPeriod()}
        />
        {isCustomized(plan, index) && (
          <Button variant="tonal" icon="undo" label="Reset period" onPress={() => onChange(resetPeriod(plan, index))} />
        )}
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
