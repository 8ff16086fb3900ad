import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { getPlacementRectangle, type GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { formatDuration, MINUTES_PER_HOUR } from '../../../../entities/worklets/time';
import { AnimatedLabel } from './AnimatedLabel';

/** Fits "10 h 30 min" at the label's font size. */
const FULL_TEXT_WIDTH = 66;

type Props = Pick<GridGeometry, 'axis' | 'columns'> & {
  outcome: SharedValue<DragOutcome | null>;
  /** A shorter block shows no duration. */
  minBlockHeight: number;
  fontScale: number;
  style: StyleProp<TextStyle>;
};

export const DurationLabel = ({ axis, columns, outcome, minBlockHeight, fontScale, style }: Props): ReactElement => {
  const text = useDerivedValue(() => {
    const placement = outcome.get()?.placement;
    if (!placement) return '';
    const { width, height } = getPlacementRectangle(axis, columns, placement);
    if (height < minBlockHeight) return '';

    const duration = placement.endMin - placement.startMin;
    const fullText = formatDuration(duration);
    // A narrow block shows "1 h 30" instead of cutting "1 h 30 min".
    return duration > MINUTES_PER_HOUR && width < FULL_TEXT_WIDTH * fontScale ? fullText.replace(' min', '') : fullText;
  });

  return <AnimatedLabel testID="drag-duration-label" text={text} style={style} />;
};
