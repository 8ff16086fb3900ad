import { type ReactElement, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { TimetableEvent } from '../../../../entities/event';
import type { EventDraft } from '../../../../entities/eventDraft';
import { listGroupEvents } from '../../../../entities/group';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FieldError } from '../../../components/FieldError';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../styles/theme';

type Props = {
  event: TimetableEvent;
  events: TimetableEvent[];
  onReviewGroup: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
};

export const EventActions = ({ event, events, onReviewGroup, onDuplicate, onDelete }: Props): ReactElement => {
  const { weekStart } = useSettings();
  const { control, handleSubmit } = useFormContext<EventDraft>();
  const [title, color] = useWatch({ control, name: ['title', 'color'] });
  const [isHintRequested, setIsHintRequested] = useState(false);
  const hasGroup = useMemo(() => listGroupEvents(events, event, weekStart).length > 1, [events, event, weekStart]);
  const hasGroupChange = title.trim() !== event.title || color.toUpperCase() !== event.color;

  const reviewGroup = () => {
    setIsHintRequested(!hasGroupChange);
    if (hasGroupChange) void handleSubmit(onReviewGroup)();
  };

  return (
    <View style={styles.actions}>
      {isHintRequested && !hasGroupChange && <FieldError message="Change the title or color first" />}
      <ButtonRow>
        {hasGroup && <Button variant="tonal" label="Apply to group…" onPress={reviewGroup} style={styles.button} />}
        <ButtonRow>
          <Button variant="tonal" label="Duplicate" onPress={onDuplicate} style={styles.button} />
          <Button variant="danger" label="Delete" onPress={onDelete} style={styles.button} />
        </ButtonRow>
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
  // With the default padding, the three buttons would not share a row on a phone.
  button: { paddingHorizontal: spacing.md },
});
