import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PALETTE } from '../../../entities/color';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../styles/theme';

const [red, orange, yellow, lime, , mint, blue] = PALETTE;

const BLOCKS = [
  { x: 3, y: 22, height: 56, fill: blue.color },
  { x: 3, y: 122, height: 56, fill: lime.color },
  { x: 53, y: 42, height: 56, fill: orange.color },
  { x: 53, y: 142, height: 36, fill: yellow.color },
  { x: 153, y: 2, height: 56, fill: red.color },
  { x: 153, y: 142, height: 56, fill: mint.color },
];
const BLOCK_WIDTH = 44;

/** A week in which a finger draws one more block. It scales to fit its parent. */
export const SketchIllustration = (): ReactElement => {
  const { colors } = useTheme();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 200 200"
      aria-hidden
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    >
      <Path d="M50 0V200M100 0V200M150 0V200M0 40H200M0 80H200M0 120H200M0 160H200" stroke={colors.divider} />
      {BLOCKS.map((block) => (
        <Rect key={block.fill} width={BLOCK_WIDTH} rx={radii.block} {...block} />
      ))}
      <Rect
        x={103}
        y={62}
        width={BLOCK_WIDTH}
        height={76}
        rx={radii.block}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      <Circle cx={125} cy={138} r={16} fill={colors.accent} opacity={0.2} />
      <Circle cx={125} cy={138} r={8} fill={colors.accent} />
    </Svg>
  );
};
