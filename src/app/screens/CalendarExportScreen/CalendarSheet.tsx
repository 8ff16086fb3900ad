import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { WritableCalendar } from '../../../clients/deviceCalendar';
import { ColorDot } from '../../components/ColorDot';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useTheme } from '../../contexts/ThemeContext';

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
      <View role="radiogroup" aria-label="Calendar">
        <ListSection>
          {calendars.map((calendar) => (
            <ListRow
              key={calendar.id}
              role="radio"
              aria-checked={calendar === selected}
              marker={<ColorDot color={calendar.color} size={14} />}
              label={calendar.title}
              description={calendar.accountName}
              accessory={calendar === selected && <Icon name="check" color={colors.accent} />}
              onPress={() => setSelectedId(calendar.id)}
            />
          ))}
        </ListSection>
      </View>
    </Sheet>
  );
};
