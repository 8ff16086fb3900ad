import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimetableEvent } from '../../../../entities/event';
import { listGroupEvents } from '../../../../entities/group';
import type { TitleAndColor } from '../../../../entities/preset';
import { formatCount } from '../../../../entities/timetableSummary';
import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/ListSection';
import { Typography } from '../../../components/Typography';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../styles/theme';
import { GroupReviewRow } from './GroupReviewRow';

type Props = {
  /** The edited event as it is saved, which defines the group. */
  event: TimetableEvent;
  events: TimetableEvent[];
  change: TitleAndColor;
  onApply: (selectedIds: string[]) => void;
};

export const GroupReviewList = ({ event, events, change, onApply }: Props): ReactElement => {
  const groupEvents = listGroupEvents(events, event, useSettings().weekStart);
  const [selectedIds, setSelectedIds] = useState(() => groupEvents.map(({ id }) => id));

  const toggleEvent = (eventId: string) =>
    setSelectedIds((ids) => (ids.includes(eventId) ? ids.filter((id) => id !== eventId) : [...ids, eventId]));

  return (
    <View style={styles.list}>
      <Typography variant="label" color="secondaryText">
        Only titles and colors change. Times, notes and alerts stay as they are.
      </Typography>
      <ListSection>
        {groupEvents.map((member) => (
          <GroupReviewRow
            key={member.id}
            event={member}
            change={change}
            isSelected={selectedIds.includes(member.id)}
            onPress={() => toggleEvent(member.id)}
          />
        ))}
      </ListSection>
      <Button
        label={`Apply to ${formatCount(selectedIds.length, 'event')}`}
        isDisabled={selectedIds.length === 0}
        onPress={() => onApply(selectedIds)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
