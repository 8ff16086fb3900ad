import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import type { Block } from '../../../entities/gridLayout';
import { type BlockOptions, EventBlock } from './EventBlock';

type SharedProps = { options: BlockOptions; inactiveEventIds?: ReadonlySet<string> };

const ColumnBlocks = memo(
  ({ blocks, options, inactiveEventIds }: SharedProps & { blocks: Block[] }) =>
    blocks.map((block) => (
      <EventBlock
        key={block.event.id}
        block={block}
        isInactive={!!inactiveEventIds?.has(block.event.id)}
        options={options}
      />
    )),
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
