import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../../entities/day';
import { countDates } from '../../../entities/daysOffEdits';
import { formatDateRange, getDayOfDate } from '../../../entities/isoDate';
import type { DaysOff } from '../../../entities/schoolYear';
import { formatCount } from '../../../entities/timetableSummary';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useFontScale } from '../../hooks/useFontScale';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';
import { DateTile } from './DateTile';

type Props = { entry: DaysOff; today: string; isLocked: boolean; onEdit: () => void; onDelete: () => void };

export const DaysOffRow = ({ entry, today, isLocked, onEdit, onDelete }: Props): ReactElement => {
  const { colors } = useTheme();
  const { name, firstDate, lastDate } = entry;
  const detail =
    firstDate === lastDate ? formatDay(getDayOfDate(firstDate), 'long') : formatCount(countDates([entry]), 'day');
  const dates = formatDateRange(entry, today);
  // The tile repeats the first date, so it leaves its width to large text.
  const hasTile = useFontScale() <= MAX_BAR_FONT_SCALE;

  const content = (
    <>
      {hasTile && <DateTile date={firstDate} isPast={lastDate < today} />}
      <View style={styles.texts}>
        <Typography weight="medium">{name}</Typography>
        <Typography variant="label" color="secondaryText">
          {dates} · {detail}
        </Typography>
      </View>
    </>
  );

  if (isLocked)
    return (
      <View accessible aria-label={`${name}, ${dates}, ${detail}`} style={styles.main}>
        {content}
      </View>
    );

  return (
    <View style={styles.row}>
      <Touchable aria-label={`Edit ${name}, ${dates}, ${detail}`} onPress={onEdit} style={styles.main}>
        {content}
      </Touchable>
      <IconButton icon="delete" label={`Delete ${name}`} size={20} color={colors.secondaryText} onPress={onDelete} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
