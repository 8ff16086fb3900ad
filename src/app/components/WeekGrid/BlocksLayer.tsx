import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Block } from '../../../entities/gridLayout';
import type { Column } from '../../../entities/worklets/gridGeometry';
import { useTheme } from '../../contexts/ThemeContext';
import { type BlockOptions, EventBlock } from './EventBlock';

type SharedProps = { options: BlockOptions; inactiveEventIds?: ReadonlySet<string> };
type ColumnProps = SharedProps & { column: Column; blocks: Block[] };

/** A screen reader sorts sibling views by position. With a view per column, it finishes a day before the next. */
const ColumnBlocksView = ({ column, blocks, options, inactiveEventIds }: ColumnProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View collapsable={false} style={[styles.column, { left: column.left, width: column.width }]}>
      {blocks.map((block) => (
        <EventBlock
          key={block.event.id}
          block={block}
          columnLeft={column.left}
          isInactive={!!inactiveEventIds?.has(block.event.id)}
          options={options}
          colors={colors}
        />
      ))}
    </View>
  );
};

const ColumnBlocks = memo(
  ColumnBlocksView,
  (previous, next) =>
    previous.column === next.column &&
    previous.blocks === next.blocks &&
    previous.options === next.options &&
    shallow(previous.inactiveEventIds, next.inactiveEventIds),
);

type Props = SharedProps & { columns: Column[]; blocksByColumn: Block[][] };

export const BlocksLayer = ({ columns, blocksByColumn, ...sharedProps }: Props): ReactElement[] =>
  columns.map((column, index) => (
    <ColumnBlocks key={column.day} column={column} blocks={blocksByColumn[index] ?? []} {...sharedProps} />
  ));

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
});
