import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { GridGeometry } from '../../../entities/worklets/gridGeometry';

type Props = PropsWithChildren<Pick<GridGeometry, 'axis'>>;

/** The coordinate space of the layers, which are its children from back to front. */
export const GridFrame = ({ axis, children }: Props): ReactElement => (
  <View style={{ height: axis.height }}>{children}</View>
);
