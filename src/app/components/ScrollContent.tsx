import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../styles/theme';

type Props = PropsWithChildren<{ contentStyle?: StyleProp<ViewStyle> }>;

/** A scrolling column with the screen margins, centered and limited in width on tablets. */
export const ScrollContent = ({ contentStyle, children }: Props): ReactElement => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xl,
  },
});
