import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getTextColor } from '../../../../entities/color';
import type { Block } from '../../../../entities/gridLayout';
import { getPlacementRectangle, type GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { BlockLabel } from '../../../components/WeekGrid/BlockLabel';
import { layoutBlockText } from '../../../components/WeekGrid/blockText';
import { radii, SHORT_ANIMATION_DURATION_MS } from '../../../styles/theme';
import { DurationLabel } from './DurationLabel';

const LIFT_SCALE = 1.04;
const ANIMATION = { duration: SHORT_ANIMATION_DURATION_MS };

type Props = Pick<GridGeometry, 'axis' | 'columns'> & {
  block: Block;
  outcome: SharedValue<DragOutcome | null>;
  hour24: boolean;
  fontScale: number;
};

/** The block that is being moved or resized. It fills its column, and shows its duration in place of its details. */
export const LiftedBlock = ({ axis, columns, block, outcome, hour24, fontScale }: Props): ReactElement => {
  const { event, frame } = block;
  const color = getTextColor(event.color);
  const origin = getPlacementRectangle(axis, columns, frame);
  const text = layoutBlockText(event, origin, { hour24, fontScale, hasStartTime: false, isUnassigned: false });
  const { lineHeight = 1, paddingLeft, paddingTop = 0, paddingRight } = text ?? {};

  const scale = useSharedValue(1);
  useEffect(() => scale.set(withTiming(LIFT_SCALE, ANIMATION)), [scale]);

  const rectangle = useDerivedValue(() => {
    const placement = outcome.get()?.placement;
    return placement ? getPlacementRectangle(axis, columns, placement) : origin;
  });
  // A style is computed again only when a number that it reads has changed, so a vertical move needs no layout.
  const columnLeft = useDerivedValue(() => rectangle.get().left);
  const width = useDerivedValue(() => rectangle.get().width);
  const height = useDerivedValue(() => Math.round(rectangle.get().height));
  const left = useDerivedValue(() => withTiming(columnLeft.get(), ANIMATION));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: left.get() }, { translateY: rectangle.get().top }, { scaleX: scale.get() }],
  }));
  const sizeStyle = useAnimatedStyle(() => ({ width: width.get(), height: height.get() }));
  // Resizing hides whole lines of the title.
  const titleStyle = useAnimatedStyle(() => ({
    maxHeight: Math.max(0, Math.floor((height.get() - paddingTop) / lineHeight)) * lineHeight,
  }));

  return (
    <Animated.View
      testID="drag-block"
      style={[
        styles.block,
        { paddingLeft, paddingTop, paddingRight, backgroundColor: event.color },
        sizeStyle,
        positionStyle,
      ]}
    >
      {text && (
        <>
          <Animated.View style={[styles.title, titleStyle]}>
            <BlockLabel text={{ ...text, details: [] }} color={color} />
          </Animated.View>
          <DurationLabel
            axis={axis}
            columns={columns}
            outcome={outcome}
            fontScale={fontScale}
            minBlockHeight={paddingTop + (text.title.lineCount + 1) * lineHeight}
            style={[styles.duration, { color }]}
          />
        </>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: radii.block, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)' },
  title: { overflow: 'hidden' },
  duration: { width: '100%' },
});
