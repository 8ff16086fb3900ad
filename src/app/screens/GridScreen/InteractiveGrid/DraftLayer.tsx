import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Placement } from '../../../../entities/event';
import { getPlacementRectangle, type GridGeometry } from '../../../../entities/worklets/gridGeometry';
import { useTheme } from '../../../contexts/ThemeContext';
import { getGhostStyle } from './ghostStyle';

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { placement: Placement };

/** Marks a placement that is not saved yet, such as that of the new event in the editor. */
export const DraftLayer = ({ axis, columns, placement }: Props): ReactElement => {
  const { colors } = useTheme();

  return <View style={[getGhostStyle(colors.accent), getPlacementRectangle(axis, columns, placement)]} />;
};
