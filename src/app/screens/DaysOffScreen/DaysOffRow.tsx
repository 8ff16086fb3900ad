import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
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
import { radii, sizes, spacing } from '../../styles/theme';

type Props = { entry: DaysOff; today: string; isLocked: boolean; onEdit: () => void; onDelete: () => void };

export const DaysOffRow = ({ entry, today, isLocked, onEdit, onDelete }: Props): ReactElement => {
  const { colors } = useTheme();
  const { name, firstDate, lastDate } = entry;
  const detail =
    firstDate === lastDate ? formatDay(getDayOfDate(firstDate), 'long') : formatCount(countDates([entry]), 'day');
  const dates = formatDateRange(entry, today);
  const tileTextColor = lastDate < today ? 'secondaryText' : 'accentOnField';

  const content = (
    <>
      <View style={[styles.tile, { backgroundColor: colors.field }]}>
        <Typography variant="micro" weight="medium" color={tileTextColor}>
          {format(parseISO(firstDate), 'MMM')}
        </Typography>
        <Typography variant="heading" color={tileTextColor} isTabular>
          {format(parseISO(firstDate), 'd')}
        </Typography>
      </View>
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
      <View accessible aria-label={`${name}, ${dates}`} style={styles.main}>
        {content}
      </View>
    );

  return (
    <View style={styles.row}>
      <Touchable aria-label={`Edit ${name}, ${dates}`} onPress={onEdit} style={styles.main}>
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
  tile: { alignItems: 'center', minWidth: sizes.touchTarget, padding: spacing.xs, borderRadius: radii.field },
  texts: { flex: 1 },
});
