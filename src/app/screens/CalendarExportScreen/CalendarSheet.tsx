import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WritableCalendar } from '../../../clients/deviceCalendar';
import { ColorDot } from '../../components/ColorDot';
import { Icon } from '../../components/Icon';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../styles/theme';

const TITLE = 'Choose a calendar';

type Props = {
  isOpen: boolean;
  /** The first is selected until the user selects another. */
  calendars: WritableCalendar[];
  onConfirm: (calendar: WritableCalendar) => void;
  onCancel: () => void;
};

export const CalendarSheet = ({ isOpen, calendars, onConfirm, onCancel }: Props): ReactElement => {
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = calendars.find(({ id }) => id === selectedId) ?? calendars[0];
  const confirm = selected && { label: 'Add', onPress: () => onConfirm(selected) };

  return (
    <Sheet
      isOpen={isOpen}
      label={TITLE}
      header={<SheetHeader title={TITLE} onCancel={onCancel} confirm={confirm} />}
      onRequestClose={onCancel}
    >
      <ListSection>
        {calendars.map((calendar) => (
          <Touchable
            key={calendar.id}
            role="radio"
            aria-label={`${calendar.title}, ${calendar.accountName}`}
            aria-checked={calendar === selected}
            onPress={() => setSelectedId(calendar.id)}
            style={styles.row}
          >
            <ColorDot color={calendar.color} size={14} />
            <View style={styles.labels}>
              <Typography>{calendar.title}</Typography>
              <Typography variant="caption" color="secondaryText">
                {calendar.accountName}
              </Typography>
            </View>
            {calendar === selected && <Icon name="check" color={colors.accent} />}
          </Touchable>
        ))}
      </ListSection>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
