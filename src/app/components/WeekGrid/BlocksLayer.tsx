import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Block } from '../../../entities/gridLayout';
import { type BlockOptions, EventBlock } from './EventBlock';

type SharedProps = { options: BlockOptions; inactiveEventIds?: ReadonlySet<string> };

// A screen reader sorts sibling views by position. With a view per column, it finishes a day before the next.
const ColumnBlocks = memo(
  ({ blocks, options, inactiveEventIds }: SharedProps & { blocks: Block[] }) => (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {blocks.map((block) => (
        <EventBlock
          key={block.event.id}
          block={block}
          isInactive={!!inactiveEventIds?.has(block.event.id)}
          options={options}
        />
      ))}
    </View>
  ),
  (previous, next) =>
    previous.blocks === next.blocks &&
    previous.options === next.options &&
    shallow(previous.inactiveEventIds, next.inactiveEventIds),
);

export const BlocksLayer = ({
  blocksByColumn,
  ...sharedProps
}: SharedProps & { blocksByColumn: Block[][] }): ReactElement => (
  <>
    {blocksByColumn.map((blocks, columnIndex) => (
      <ColumnBlocks key={columnIndex} blocks={blocks} {...sharedProps} />
    ))}
  </>
);
