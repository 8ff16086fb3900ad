import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';

/** The button does not scroll, and larger text would overflow it on a low screen. */
const MAX_CARD_FONT_SCALE = 1.5;

type Props = PropsWithChildren<{ label: string; onPress: () => void; style: StyleProp<ViewStyle> }>;

/** A button that fills a `Card`. */
export const CardButton = ({ label, onPress, style, children }: Props): ReactElement => (
  <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
    <MaxFontScaleContext value={MAX_CARD_FONT_SCALE}>{children}</MaxFontScaleContext>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flex: 1, overflow: 'hidden' },
});
