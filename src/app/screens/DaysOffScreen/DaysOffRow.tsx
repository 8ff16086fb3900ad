import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../entities/day';
import { countDates } from '../../../entities/daysOffEdits';
import { formatDateRange, getDayOfDate } from '../../../entities/isoDate';
import type { DaysOff } from '../../../entities/schoolYear';
import { formatCount } from '../../../entities/timetableSummary';
import { DeletableRow } from '../../components/DeletableRow';
import { Typography } from '../../components/Typography';
import { useFontScale } from '../../hooks/useFontScale';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';
import { DateTile } from './DateTile';

type Props = { entry: DaysOff; today: string; isLocked: boolean; onEdit: () => void; onDelete: () => void };

export const DaysOffRow = ({ entry, today, isLocked, onEdit, onDelete }: Props): ReactElement => {
  const { name, firstDate, lastDate } = entry;
  const detail =
    firstDate === lastDate ? formatDay(getDayOfDate(firstDate), 'long') : formatCount(countDates([entry]), 'day');
  const dates = formatDateRange(entry, today);
  // The tile repeats the first date, so it leaves its width to large text.
  const hasTile = useFontScale() <= MAX_BAR_FONT_SCALE;

  const content = (
    <View style={styles.content}>
      {hasTile && <DateTile date={firstDate} isPast={lastDate < today} />}
      <View style={styles.texts}>
        <Typography weight="medium" style={styles.name}>
          {name}
        </Typography>
        <Typography variant="label" color="secondaryText">
          {dates} · {detail}
        </Typography>
      </View>
    </View>
  );

  if (isLocked)
    return (
      <View accessible aria-label={`${name}, ${dates}, ${detail}`}>
        {content}
      </View>
    );

  return (
    <DeletableRow
      editLabel={`Edit ${name}, ${dates}, ${detail}`}
      deleteLabel={`Delete ${name}`}
      onEdit={onEdit}
      onDelete={onDelete}
    >
      {content}
    </DeletableRow>
  );
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  // Keeps a right-to-left name above its dates.
  name: { textAlign: 'left' },
});
