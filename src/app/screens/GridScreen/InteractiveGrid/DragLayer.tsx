import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Block } from '../../../../entities/gridLayout';
import type { GridGeometry } from '../../../../entities/worklets/gridGeometry';
import type { DragOutcome } from '../../../../entities/worklets/placement';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii } from '../../../styles/theme';
import { DragTimeLabel } from './DragTimeLabel';
import { GhostBlock } from './GhostBlock';
import { LiftedBlock } from './LiftedBlock';
import { SnapGuide } from './SnapGuide';

type Props = Pick<GridGeometry, 'axis' | 'columns'> & {
  /** The block being moved or resized, or `undefined` while drawing. */
  block: Block | undefined;
  outcome: SharedValue<DragOutcome | null>;
  hour24: boolean;
  fontScale: number;
};

/** Mounted for the duration of a drag. Its parts follow `outcome` on the UI thread. */
export const DragLayer = ({ block, ...shared }: Props): ReactElement => {
  const { colors } = useTheme();
  const { axis, outcome } = shared;
  const frame = block?.frame;

  return (
    <View aria-hidden style={styles.layer}>
      {frame && (
        <View
          style={[
            styles.originCover,
            { left: frame.left, top: frame.top, width: frame.width, height: frame.height },
            { backgroundColor: colors.background },
          ]}
        />
      )}
      <SnapGuide axis={axis} outcome={outcome} />
      {block ? <LiftedBlock block={block} {...shared} /> : <GhostBlock {...shared} />}
      <DragTimeLabel edge="startMin" {...shared} />
      <DragTimeLabel edge="endMin" {...shared} />
    </View>
  );
};

const styles = StyleSheet.create({
  // In front of the now-line's dot.
  layer: { position: 'absolute', inset: 0, zIndex: 2, pointerEvents: 'none' },
  originCover: { position: 'absolute', borderRadius: radii.block, opacity: 0.7 },
});
