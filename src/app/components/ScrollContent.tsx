import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../styles/theme';

type Props = PropsWithChildren<{ contentStyle?: StyleProp<ViewStyle> }>;

/** A column with the screen margins, centered and limited in width on tablets. Also for the content of a `FlatList`. */
export const contentColumnStyle: ViewStyle = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: spacing.screenMargin,
  paddingBottom: spacing.xl,
};

export const ScrollContent = ({ contentStyle, children }: Props): ReactElement => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[contentColumnStyle, contentStyle]}>
    {children}
  </ScrollView>
);
