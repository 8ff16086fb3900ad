import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Block } from '../../../entities/gridLayout';
import { isUnassigned } from '../../../entities/periodBinding';
import { findDaySchedule, type PeriodPlan } from '../../../entities/periodPlan';
import type { Theme } from '../../styles/theme';
import { radii } from '../../styles/theme';
import { getBlockColors } from './blockColors';
import { BlockLabel } from './BlockLabel';
import { layoutBlockText } from './blockText';
import { getFillStyle } from './sharedStyles';

/** What all blocks of a grid share. Keep its identity stable: a new value renders every block again. */
export type BlockOptions = {
  hour24: boolean;
  fontScale: number;
  isPeriodDisplay: boolean;
  periodPlan: PeriodPlan | null;
  /** For a block that cannot be opened to read its end. */
  hasEndTime?: boolean;
  /** Adds props, such as accessibility actions, to a block's view. */
  getViewProps?: (block: Block, isInactive: boolean) => ViewProps;
};

type Props = {
  block: Block;
  columnLeft: number;
  isInactive: boolean;
  options: BlockOptions;
  colors: Theme['colors'];
};

export const EventBlock = memo(({ block, columnLeft, isInactive, options, colors }: Props) => {
  const { event, frame } = block;
  const { left, top, width, height } = frame;
  const isFlagged = isUnassigned(event, options.periodPlan);
  const { fillColor, textColor } = getBlockColors(event.color, isInactive, colors);
  const text = layoutBlockText(event, frame, {
    hour24: options.hour24,
    fontScale: options.fontScale,
    hasStartTime: !options.isPeriodDisplay || event.startPeriod === null || isFlagged,
    hasEndTime: options.hasEndTime,
    hasOwnTimes: options.isPeriodDisplay && !!options.periodPlan && !!findDaySchedule(options.periodPlan, event.day),
    isUnassigned: isFlagged,
  });

  return (
    <View
      {...options.getViewProps?.(block, isInactive)}
      style={[
        { left: left - columnLeft, top, width, height },
        text && { paddingLeft: text.paddingLeft, paddingTop: text.paddingTop, paddingRight: text.paddingRight },
        styles.block,
        getFillStyle(fillColor),
      ]}
    >
      {isFlagged && <View style={[styles.unassignedBorder, { borderColor: textColor }]} />}
      {text && <BlockLabel text={text} color={textColor} />}
    </View>
  );
});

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
