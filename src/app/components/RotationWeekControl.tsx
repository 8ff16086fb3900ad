import type { ReactElement } from 'react';

import { listRotationWeeks } from '../../entities/rotation';
import { describeWeeks } from '../../entities/weekText';
import { SegmentedControl } from './SegmentedControl';

type Props = { weekCount: number; value: number; onChange: (weekIndex: number) => void; isDisabled?: boolean };

/** Chooses the rotation week of a preview. It renders nothing if `weekCount` is 1. */
export const RotationWeekControl = ({ weekCount, ...controlProps }: Props): ReactElement | null => {
  const options = listRotationWeeks(weekCount).map((value) => ({ value, label: describeWeeks([value]) }));

  return weekCount > 1 ? <SegmentedControl label="Week" options={options} {...controlProps} /> : null;
};
