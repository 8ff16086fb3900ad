import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shallow } from 'zustand/shallow';

import { getTextColor } from '../../../entities/color';
import type { Block } from '../../../entities/gridLayout';
import { isUnassigned } from '../../../entities/periodBinding';
import type { PeriodPlan } from '../../../entities/periodPlan';
import { radii } from '../../styles/theme';
import { BlockLabel } from './BlockLabel';
import { layoutBlockText } from './blockText';

/** What all blocks of a grid share. Keep its identity stable: a new value renders every block again. */
export type BlockOptions = {
  hour24: boolean;
  fontScale: number;
  isPeriodDisplay: boolean;
  periodPlan: PeriodPlan | null;
  /** For a block that cannot be opened to read its end. */
  hasEndTime?: boolean;
  /** Adds props, such as accessibility actions, to a block's view. */
  getViewProps?: (block: Block) => ViewProps;
};

type Props = { block: Block; options: BlockOptions };

const EventBlockView = ({ block, options }: Props): ReactElement => {
  const { event, frame } = block;
  const { left, top, width, height } = frame;
  const isFlagged = isUnassigned(event, options.periodPlan);
  const text = layoutBlockText(event, frame, {
    hour24: options.hour24,
    fontScale: options.fontScale,
    hasStartTime: !options.isPeriodDisplay || event.startPeriod === null || isFlagged,
    hasEndTime: options.hasEndTime,
    isUnassigned: isFlagged,
  });

  return (
    <View
      {...options.getViewProps?.(block)}
      style={[
        styles.block,
        { left, top, width, height, backgroundColor: event.color },
        text && { paddingLeft: text.paddingLeft, paddingTop: text.paddingTop },
      ]}
    >
      {isFlagged && <View style={[styles.unassignedBorder, { borderColor: getTextColor(event.color) }]} />}
      {text && <BlockLabel text={text} color={getTextColor(event.color)} />}
    </View>
  );
};

export const EventBlock = memo(
  EventBlockView,
  (previous, next) =>
    previous.options === next.options &&
    previous.block.event === next.block.event &&
    shallow(previous.block.frame, next.block.frame),
);

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: radii.block },
  unassignedBorder: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.block,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
