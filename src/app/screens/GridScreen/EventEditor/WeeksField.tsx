import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../../entities/eventDraft';
import { formatRotationWeek, listRotationWeeks } from '../../../../entities/rotation';
import { toggleWeek } from '../../../../entities/weekScope';
import { describeWeeks } from '../../../../entities/weekText';
import { CHIP_INSET, ChoiceChip } from '../../../components/ChoiceChip';

export const WeeksField = ({ weekCount }: { weekCount: number }): ReactElement => {
  const { field } = useController<EventDraft, 'recurrence'>({ name: 'recurrence' });
  const { weeks } = field.value;
  const changeWeeks = (nextWeeks: number[] | null) => field.onChange({ ...field.value, weeks: nextWeeks });
  const isSingleSelect = weekCount === 2;
  const role = isSingleSelect ? 'radio' : 'checkbox';

  return (
    <View role={isSingleSelect ? 'radiogroup' : 'group'} aria-label="Weeks" style={styles.row}>
      <ChoiceChip
        role={role}
        label={describeWeeks(null)}
        text={describeWeeks(null)}
        isSelected={!weeks}
        onPress={() => changeWeeks(null)}
        style={isSingleSelect ? styles.besideNames : styles.besideLetters}
      />
      {listRotationWeeks(weekCount).map((weekIndex) => (
        <ChoiceChip
          key={weekIndex}
          role={role}
          label={describeWeeks([weekIndex])}
          text={isSingleSelect ? describeWeeks([weekIndex]) : formatRotationWeek(weekIndex)}
          isSelected={!!weeks?.includes(weekIndex)}
          onPress={() => changeWeeks(toggleWeek(weeks, weekIndex, weekCount))}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -CHIP_INSET },
  besideNames: { flex: 1.4 },
  besideLetters: { flex: 2.5 },
});
