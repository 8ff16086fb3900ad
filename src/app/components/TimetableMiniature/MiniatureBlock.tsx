import type { ReactElement } from 'react';
import { Rect, Text } from 'react-native-svg';

import type { TitleAndColor } from '../../../entities/preset';
import type { BlockFrame } from '../../../entities/worklets/gridGeometry';
import { clamp } from '../../../entities/worklets/time';
import { useTheme } from '../../contexts/ThemeContext';
import { fontFamilies } from '../../styles/theme';
import { getBlockColors } from '../WeekGrid/blockColors';
import { listTitleLines } from './titleLines';

const CORNER_RADIUS = 4;
const PADDING = 3;
const LINE_HEIGHT_RATIO = 1.25;

type Props = {
  block: { event: TitleAndColor; frame: Pick<BlockFrame, 'left' | 'top' | 'width' | 'height'> };
  isDimmed?: boolean;
};

export const MiniatureBlock = ({ block: { event, frame }, isDimmed = false }: Props): ReactElement => {
  const { fillColor, textColor } = getBlockColors(event.color, isDimmed, useTheme().colors);
  const { left, top, width, height } = frame;
  const fontSize = clamp(Math.floor(width / 6), 8, 11);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const lines = listTitleLines(event.title, fontSize, width - PADDING - 1, Math.floor(height / lineHeight));
  const textTop = top + Math.min(PADDING, (height - lines.length * lineHeight) / 2);

  return (
    <>
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        rx={Math.min(CORNER_RADIUS, width / 2, height / 2)}
        fill={fillColor}
      />
      {lines.map((line, index) => (
        <Text
          key={index}
          x={left + PADDING}
          y={textTop + index * lineHeight + fontSize}
          fontFamily={fontFamilies.semiBold}
          fontSize={fontSize}
          fill={textColor}
        >
          {line}
        </Text>
      ))}
    </>
  );
};
