import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMinuteOfDay } from '../../../entities/minute';
import type { GridGeometry } from '../../../entities/worklets/gridGeometry';
import { getAxisRange, getOffset } from '../../../entities/worklets/timeAxis';
import { useTheme } from '../../contexts/ThemeContext';

const LINE_HEIGHT = 2;
/** How far the dot reaches into its column. */
const DOT_OVERLAP = 3;
const DOT_SIZE = 10;

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { now: Date };

export const NowLineLayer = ({ axis, columns, now }: Props): ReactElement | null => {
  const { colors } = useTheme();
  const column = columns.find(({ day }) => day === now.getDay());
  if (!column) return null;

  const minute = getMinuteOfDay(now);
  const range = getAxisRange(axis, column.day);
  if (minute < range.startMin || minute >= range.endMin) return null;

  const top = getOffset(axis, column.day, minute) - LINE_HEIGHT / 2;
  const dotPosition = { top: top - (DOT_SIZE - LINE_HEIGHT) / 2, left: column.left - DOT_SIZE + DOT_OVERLAP };

  return (
    <>
      <View
        testID="now-line"
        style={[styles.line, { top, left: column.left, width: column.width, backgroundColor: colors.text }]}
      />
      <View style={[styles.dot, dotPosition, { backgroundColor: colors.text, borderColor: colors.background }]} />
    </>
  );
};

const styles = StyleSheet.create({
  line: { position: 'absolute', height: LINE_HEIGHT },
  // The dot stays in front of the blocks, which can cover the whole line.
  dot: {
    position: 'absolute',
    zIndex: 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderRadius: DOT_SIZE / 2,
  },
});
