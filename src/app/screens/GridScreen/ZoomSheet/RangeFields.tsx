import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime, hasOverlap, type TimeRange } from '../../../../entities/worklets/time';
import { moveZoomStart } from '../../../../entities/zoomEditing';
import type { ZoomRange } from '../../../../entities/zoomRange';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { RangeRow } from '../../../components/RangeRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Select } from '../../../components/Select';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../contexts/ThemeContext';
import { useHour24 } from '../../../hooks/useHour24';
import { spacing } from '../../../styles/theme';

const SCALE_OPTIONS = [1, 1.5, 2, 2.5, 3].map((scale) => ({ value: scale, label: `${scale}×` }));

type Props = {
  /** The prefix of the controls' accessibility labels. */
  label: string;
  range: ZoomRange;
  displayedHours: TimeRange[];
  errorMessage?: string;
  onChange: (range: ZoomRange) => void;
  onRemove: () => void;
};

export const RangeFields = ({
  label,
  range,
  displayedHours,
  errorMessage,
  onChange,
  onRemove,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const hour24 = useHour24();
  const isDisplayed = displayedHours.some((hour) => hasOverlap(hour, range));

  // A picker without its value shows another one, and the stored minute can lie outside `displayedHours`.
  const listOptions = (key: keyof TimeRange) =>
    [...new Set([...displayedHours, range].map((hour) => hour[key]))]
      .sort((first, second) => first - second)
      .map((minute) => ({ value: minute, label: formatTime(minute, hour24) }));

  const maxEndMin = Math.max(...displayedHours.map((hour) => hour.endMin));
  const changeEdge = (key: keyof TimeRange, minute: number) =>
    onChange(key === 'startMin' ? moveZoomStart(range, minute, maxEndMin) : { ...range, endMin: minute });

  const createEdge = (key: keyof TimeRange, edgeLabel: string) => ({
    label: edgeLabel,
    text: formatTime(range[key], hour24),
    isInvalid: !!errorMessage,
    picker: (
      <Select
        label={`${edgeLabel} hour`}
        options={listOptions(key)}
        value={range[key]}
        onChange={(minute) => changeEdge(key, minute)}
      />
    ),
  });

  return (
    <View style={styles.fields}>
      <RangeRow
        icon="clock"
        label="Hours"
        start={createEdge('startMin', `${label} start`)}
        end={createEdge('endMin', `${label} end`)}
      />
      <FieldError message={errorMessage} />
      {!isDisplayed && !errorMessage && (
        <Typography variant="label" color="secondaryText" style={styles.note}>
          These hours are outside this view
        </Typography>
      )}
      <View style={styles.scaleRow}>
        <View style={styles.scale}>
          <SegmentedControl
            label={`${label} scale`}
            options={SCALE_OPTIONS}
            value={range.scale}
            onChange={(scale) => onChange({ ...range, scale })}
          />
        </View>
        <IconButton icon="delete" label={`Remove ${label}`} color={colors.secondaryText} onPress={onRemove} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  note: { paddingVertical: spacing.xs },
  scaleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  scale: { flex: 1 },
});
