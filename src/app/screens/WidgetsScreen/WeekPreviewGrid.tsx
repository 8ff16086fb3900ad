import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import type { SnapshotDay, SnapshotEvent } from '../../../formats/widgetSnapshot/types';
import { MiniatureBlock } from '../../components/TimetableMiniature/MiniatureBlock';
import { useTheme } from '../../contexts/ThemeContext';

const HEIGHT = 232;
const BLOCK_INSET = 1;

const getBlockFrame = ({ frame }: SnapshotEvent, columnWidth: number) => {
  const insetX = Math.min(BLOCK_INSET, (frame.width * columnWidth) / 4);
  const insetY = Math.min(BLOCK_INSET / 2, (frame.height * HEIGHT) / 4);
  return {
    left: frame.left * columnWidth + insetX,
    top: frame.top * HEIGHT + insetY,
    width: frame.width * columnWidth - 2 * insetX,
    height: frame.height * HEIGHT - 2 * insetY,
  };
};

const describeDays = (days: SnapshotDay[]): string =>
  days
    .map(
      ({ shortName, events }) =>
        `${shortName}: ${events.map(({ title, startLabel }) => `${title} ${startLabel}`).join(', ') || 'free'}`,
    )
    .join('. ');

export const WeekPreviewGrid = ({ days }: { days: SnapshotDay[] }): ReactElement => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / days.length;

  return (
    <View
      accessible
      role="img"
      aria-label={describeDays(days)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {days.map((day, columnIndex) => (
          <G key={day.shortName} transform={`translate(${columnIndex * columnWidth})`}>
            {columnIndex > 0 && <Line y2={HEIGHT} stroke={colors.divider} />}
            {day.events.map((event, index) => (
              <MiniatureBlock key={index} block={{ event, frame: getBlockFrame(event, columnWidth) }} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
};
