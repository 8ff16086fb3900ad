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
import type { TimetableEvent } from '../../../../entities/event';
import { getPlacementRectangle, type GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { formatDuration } from '../../../../entities/worklets/time';
import { GridText } from '../../../components/WeekGrid/GridText';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii, SHORT_ANIMATION_DURATION_MS, spacing, typography } from '../../../styles/theme';
import { AnimatedLabel } from './AnimatedLabel';
import { getGhostStyle } from './ghostStyle';

const LIFT_SCALE = 1.04;

type Props = Pick<GridGeometry, 'axis' | 'columns'> & {
  /** The lifted event, or `undefined` for the ghost of one being drawn. */
  event: TimetableEvent | undefined;
  outcome: SharedValue<DragOutcome | null>;
  fontScale: number;
};

export const DragBlock = ({ axis, columns, event, outcome, fontScale }: Props): ReactElement => {
  const { colors } = useTheme();
  const lineHeight = typography.caption.lineHeight * fontScale;
  const durationLineCount = event ? 2 : 1;

  const scale = useSharedValue(1);
  useEffect(() => {
    if (event) scale.set(withTiming(LIFT_SCALE, { duration: SHORT_ANIMATION_DURATION_MS }));
  }, [event, scale]);

  const rectangle = useDerivedValue(() => {
    const placement = outcome.get()?.placement;
    return placement ? getPlacementRectangle(axis, columns, placement) : null;
  });

  const frameStyle = useAnimatedStyle(() => {
    const current = rectangle.get();
    if (!current) return { opacity: 0 };
    const { left, top, width, height } = current;
    return {
      opacity: 1,
      width,
      height,
      transform: [{ translateX: left }, { translateY: top }, { scaleX: scale.get() }],
    };
  });

  const titleStyle = useAnimatedStyle(() => ({ opacity: (rectangle.get()?.height ?? 0) >= lineHeight ? 1 : 0 }));

  const durationText = useDerivedValue(() => {
    const placement = outcome.get()?.placement;
    const hasRoom = (rectangle.get()?.height ?? 0) >= durationLineCount * lineHeight + spacing.xs;
    return placement && hasRoom ? formatDuration(placement.endMin - placement.startMin) : '';
  });

  const textColor = event ? getTextColor(event.color) : colors.accentOnField;
  const appearance = event ? [styles.lifted, { backgroundColor: event.color }] : getGhostStyle(colors.accent);

  return (
    <Animated.View testID="drag-block" style={[styles.block, appearance, frameStyle]}>
      {event && (
        <Animated.View style={[styles.title, titleStyle]}>
          <GridText weight="semiBold" style={[styles.centeredText, { color: textColor }]}>
            {event.title}
          </GridText>
        </Animated.View>
      )}
      <AnimatedLabel testID="drag-duration-label" text={durationText} style={[styles.duration, { color: textColor }]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  block: { position: 'absolute', justifyContent: 'center', borderRadius: radii.block },
  lifted: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)' },
  title: { paddingHorizontal: spacing.xs },
  centeredText: { textAlign: 'center' },
  duration: { width: '100%', textAlign: 'center' },
});
