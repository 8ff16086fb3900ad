import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../styles/theme';

export const DateTile = ({ date, isPast }: { date: string; isPast: boolean }): ReactElement => {
  const { colors } = useTheme();
  const textColor = isPast ? 'secondaryText' : 'accentOnField';

  return (
    <View style={[styles.tile, { backgroundColor: colors.field }]}>
      <Typography variant="micro" weight="medium" color={textColor}>
        {format(parseISO(date), 'MMM')}
      </Typography>
      <Typography variant="heading" color={textColor} isTabular>
        {format(parseISO(date), 'd')}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: sizes.touchTarget, padding: spacing.xs, borderRadius: radii.field },
});
