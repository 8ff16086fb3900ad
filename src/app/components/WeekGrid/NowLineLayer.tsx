import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMinuteOfDay } from '../../../entities/minute';
import type { GridGeometry } from '../../../entities/worklets/gridGeometry';
import { getAxisRange, getOffset } from '../../../entities/worklets/timeAxis';
import { useTheme } from '../../contexts/ThemeContext';

const LINE_HEIGHT = 2;
const DOT_SIZE = 8;

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { now: Date };

export const NowLineLayer = ({ axis, columns, now }: Props): ReactElement | null => {
  const { colors } = useTheme();
  const column = columns.find(({ day }) => day === now.getDay());
  if (!column) return null;

  const minute = getMinuteOfDay(now);
  const range = getAxisRange(axis, column.day);
  if (minute < range.startMin || minute >= range.endMin) return null;

  const top = getOffset(axis, column.day, minute) - LINE_HEIGHT / 2;
  return (
    <View
      testID="now-line"
      style={[styles.line, { top, left: column.left, width: column.width, backgroundColor: colors.text }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.text }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { position: 'absolute', height: LINE_HEIGHT, justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, marginLeft: -DOT_SIZE + 2 },
});
