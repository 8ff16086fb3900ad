import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '../../../entities/isoDate';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';

type Props = { month: Date; selectableRange: DateRange; onChange: (month: Date) => void };

export const MonthHeader = ({ month, selectableRange, onChange }: Props): ReactElement => {
  const title = format(month, 'MMMM yyyy');
  useChangeAnnouncement(title);

  return (
    <View style={styles.row}>
      <Typography role="heading" weight="semiBold" style={styles.month}>
        {title}
      </Typography>
      <IconButton
        icon="chevronLeft"
        label="Previous month"
        isDisabled={isSameMonth(month, parseISO(selectableRange.firstDate))}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevronRight"
        label="Next month"
        isDisabled={isSameMonth(month, parseISO(selectableRange.lastDate))}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
