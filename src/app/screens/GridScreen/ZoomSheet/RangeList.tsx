import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPeriodDisplay, type Timetable } from '../../../../entities/timetable';
import { formatTimeRange } from '../../../../entities/worklets/time';
import { listDisplayedHours, suggestZoomRange } from '../../../../entities/zoomEditing';
import type { ZoomRange } from '../../../../entities/zoomRange';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListSection } from '../../../components/ListSection';
import { Typography } from '../../../components/Typography';
import { useHour24 } from '../../../hooks/useHour24';
import { spacing } from '../../../styles/theme';
import { RangeFields } from './RangeFields';

type Props = {
  timetable: Timetable;
  /** Parallel to `timetable.zoomRanges`. */
  errorMessages: (string | undefined)[];
  onChange: (zoomRanges: ZoomRange[]) => void;
};

export const RangeList = ({ timetable, errorMessages, onChange }: Props): ReactElement => {
  const hour24 = useHour24();
  const { zoomRanges } = timetable;
  const displayedHours = listDisplayedHours(timetable);
  const suggestion = suggestZoomRange(timetable);
  const addSuggestion = () => suggestion && onChange([...zoomRanges, suggestion]);

  if (zoomRanges.length === 0 && suggestion) {
    return (
      <View style={styles.emptyState}>
        <Typography color="secondaryText" style={styles.explanation}>
          Make busy hours taller, so that short events are easier to read and draw.
        </Typography>
        <Button icon="zoom" label={`Zoom ${formatTimeRange(suggestion, hour24)}`} onPress={addSuggestion} />
      </View>
    );
  }

  return (
    <>
      <ListSection footer={isPeriodDisplay(timetable) ? 'Periods that lie mostly in these hours grow.' : undefined}>
        {zoomRanges.map((range, index) => (
          <RangeFields
            key={index}
            label={`Range ${index + 1}`}
            range={range}
            displayedHours={displayedHours}
            errorMessage={errorMessages[index]}
            onChange={(changed) => onChange(zoomRanges.map((other) => (other === range ? changed : other)))}
            onRemove={() => onChange(zoomRanges.filter((other) => other !== range))}
          />
        ))}
      </ListSection>
      <View style={styles.actions}>
        <ButtonRow>
          <Button variant="tonal" icon="add" label="Add hours" isDisabled={!suggestion} onPress={addSuggestion} />
          <Button variant="danger" label="Reset" onPress={() => onChange([])} />
        </ButtonRow>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  emptyState: { gap: spacing.lg, paddingTop: spacing.lg },
  explanation: { textAlign: 'center' },
  actions: { paddingTop: spacing.sm },
});
