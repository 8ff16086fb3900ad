import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridGeometry } from '../../../entities/worklets/gridGeometry';
import { formatTime, MINUTES_PER_HOUR } from '../../../entities/worklets/time';
import type { AxisRow } from '../../../entities/worklets/timeAxis';
import { spacing, typography } from '../../styles/theme';
import { GridText } from './GridText';

export const getGutterWidth = (isPeriodDisplay: boolean, hour24: boolean, fontScale: number): number =>
  Math.round((isPeriodDisplay || !hour24 ? 44 : 34) * fontScale);

/** "9" or "9 AM". */
const formatHour = (minute: number, hour24: boolean): string => formatTime(minute, hour24).replace(':00', '');

/** "13:05" or "1:05". The order of the rows tells morning from afternoon. */
const formatPeriodTime = (minute: number, hour24: boolean): string => formatTime(minute, hour24).replace(/ .M$/, '');

type PeriodLabelProps = { row: AxisRow; label: string; hour24: boolean; fontScale: number };

const PeriodLabel = ({ row, label, hour24, fontScale }: PeriodLabelProps): ReactElement => {
  const timeLineCount = Math.floor(
    (row.height / fontScale - typography.caption.lineHeight) / typography.micro.lineHeight,
  );

  return (
    <View style={[styles.periodLabel, { top: row.top, height: row.height }]}>
      <GridText variant={label.length > 3 ? 'micro' : 'body'} weight="semiBold" color="text" style={styles.periodName}>
        {label}
      </GridText>
      {[row.startMin, row.endMin].slice(0, Math.max(0, timeLineCount)).map((minute) => (
        <GridText key={minute} variant="micro" isTabular>
          {formatPeriodTime(minute, hour24)}
        </GridText>
      ))}
    </View>
  );
};

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { hour24: boolean; fontScale: number };

/** The hours, or the periods with their times, left of the first column. */
export const GutterLayer = memo(({ axis, columns, hour24, fontScale }: Props) => {
  const renderLabel = (row: AxisRow): ReactElement | false => {
    const period = row.kind === 'period' && axis.periods.find((candidate) => candidate.startMin === row.startMin);
    if (period) {
      return <PeriodLabel key={row.top} row={row} label={period.label} hour24={hour24} fontScale={fontScale} />;
    }
    const isHourStart = row.kind === 'clock' && row.startMin % MINUTES_PER_HOUR === 0;
    return (
      (isHourStart || (row.kind === 'extra' && row.endMin > row.startMin)) && (
        <GridText
          key={row.top}
          variant={hour24 && isHourStart ? 'caption' : 'micro'}
          isTabular
          style={[styles.timeLabel, { top: row.top + 2 }]}
        >
          {isHourStart ? formatHour(row.startMin, hour24) : formatPeriodTime(row.startMin, hour24)}
        </GridText>
      )
    );
  };

  return (
    <View aria-hidden style={[styles.gutter, { width: columns[0]?.left }]}>
      {axis.rows.map(renderLabel)}
    </View>
  );
});

const styles = StyleSheet.create({
  gutter: { position: 'absolute', top: 0, bottom: 0 },
  timeLabel: { position: 'absolute', left: 0, right: spacing.xs + 2, textAlign: 'right' },
  periodLabel: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  periodName: { lineHeight: typography.caption.lineHeight },
});
