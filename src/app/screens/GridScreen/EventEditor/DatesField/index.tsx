import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { EventDraft } from '../../../../../entities/eventDraft';
import { findDateOfDay, isWithinBounds } from '../../../../../entities/isoDate';
import { type Recurrence, toggleSkippedDate } from '../../../../../entities/recurrence';
import { describeOwnDates } from '../../../../../entities/weekText';
import { FieldError } from '../../../../components/FieldError';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { Touchable } from '../../../../components/Touchable';
import { useTheme } from '../../../../contexts/ThemeContext';
import { useFontScale } from '../../../../hooks/useFontScale';
import { spacing } from '../../../../styles/theme';
import { useFieldError } from '../useFieldError';
import { DateRows } from './DateRows';
import { SkipDateButton } from './SkipDateButton';

/** Times the font scale. With less space, the skip button moves below the summary. */
const MIN_SUMMARY_WIDTH = 160;

type Props = {
  /** The week in which a saved event offers "Skip this date". `null` for a new event. */
  weekFirstDate: string | null;
};

/** One row that sums up the event's own dates, and expands to edit them. */
export const DatesField = ({ weekFirstDate }: Props): ReactElement => {
  const { colors } = useTheme();
  const minSummaryWidth = MIN_SUMMARY_WIDTH * useFontScale();
  const { trigger } = useFormContext<EventDraft>();
  const { field } = useController<EventDraft, 'recurrence'>({ name: 'recurrence' });
  const error = useFieldError('recurrence');
  const days = useWatch<EventDraft, 'days'>({ name: 'days' });
  const [isExpanded, setIsExpanded] = useState(false);
  const recurrence = field.value;
  const summary = describeOwnDates(recurrence) || 'No start or end';
  const shownDate = weekFirstDate && days[0] !== undefined ? findDateOfDay(weekFirstDate, days[0]) : null;

  const changeRecurrence = (nextRecurrence: Recurrence) => {
    field.onChange(nextRecurrence);
    void trigger('recurrence');
  };

  const toggleRows = () => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={`Dates, ${summary}`}
          aria-expanded={isExpanded}
          onPress={toggleRows}
          style={[styles.summary, { flexBasis: minSummaryWidth }]}
        >
          <ListRow
            icon="calendar"
            label="Dates"
            description={summary}
            accessory={
              <View style={isExpanded && styles.flipped}>
                <Icon name="chevronDown" size={20} color={colors.secondaryText} />
              </View>
            }
          />
        </Touchable>
        {shownDate && isWithinBounds(shownDate, recurrence.firstDate, recurrence.lastDate) && (
          <SkipDateButton
            date={shownDate}
            isSkipped={recurrence.skippedDates.includes(shownDate)}
            onPress={() => changeRecurrence(toggleSkippedDate(recurrence, shownDate))}
          />
        )}
      </View>
      <FieldError message={error} />
      {isExpanded && <DateRows recurrence={recurrence} days={days} onChange={changeRecurrence} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
});
