import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { scaleSize, type Size } from '../../../entities/paper';

type Props = PropsWithChildren<{ contentSize: Size; scale: number; style?: StyleProp<ViewStyle>; ref?: Ref<View> }>;

/** Lays `children` out in `contentSize`, and occupies that size times `scale`. */
export const ScaledView = ({ contentSize, scale, style, ref, children }: Props): ReactElement => (
  <View ref={ref} collapsable={false} style={[styles.frame, scaleSize(contentSize, scale), style]}>
    {/* `scale` would also scale the z axis, and a capture on iOS supports only two-dimensional transforms. */}
    <View style={[styles.content, contentSize, { transform: [{ scaleX: scale }, { scaleY: scale }] }]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'top left' },
});
