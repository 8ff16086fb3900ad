import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeAxis } from '../../../../entities/worklets/timeAxis';
import { getZoomScale, type ZoomRange } from '../../../../entities/zoomRange';
import { useTheme } from '../../../contexts/ThemeContext';

type Props = { axis: TimeAxis; zoomRanges: ZoomRange[] };

/** Tints the enlarged rows and marks their left edge. */
export const ZoomedRowsLayer = ({ axis, zoomRanges }: Props): ReactElement => {
  const { colors } = useTheme();
  const zoomedRows = axis.rows.filter((row) => getZoomScale(zoomRanges, row) > 1);

  return (
    <>
      {zoomedRows.map(({ startMin, top, height }) => (
        <View
          key={startMin}
          testID="zoomed-row"
          style={[styles.row, { top, height, backgroundColor: colors.accentTint, borderColor: colors.accent }]}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, borderLeftWidth: 3 },
});
