import { memo, type ReactElement } from 'react';

import type { Block } from '../../../entities/gridLayout';
import { type BlockOptions, EventBlock } from './EventBlock';

const ColumnBlocks = memo(({ blocks, options }: { blocks: Block[]; options: BlockOptions }) =>
  blocks.map((block) => <EventBlock key={block.event.id} block={block} options={options} />),
);

type Props = { blocksByColumn: Block[][]; options: BlockOptions };

export const BlocksLayer = ({ blocksByColumn, options }: Props): ReactElement => (
  <>
    {blocksByColumn.map((blocks, columnIndex) => (
      <ColumnBlocks key={columnIndex} blocks={blocks} options={options} />
    ))}
  </>
);
