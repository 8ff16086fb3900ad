import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { Typography } from './Typography';

type Props = {
  title: string;
  /** A long one loses its middle, so that "Now: … until 10:30" keeps its time. */
  subtitle?: string;
  left: ReactNode;
  right?: ReactNode;
};

export const AppBar = ({ title, subtitle, left, right }: Props): ReactElement => (
  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
    <View style={styles.bar}>
      {left}
      <View style={styles.titles}>
        <Typography role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle" isTabular>
            {subtitle}
          </Typography>
        )}
      </View>
      {right}
    </View>
  </MaxFontScaleContext>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.appBar, paddingHorizontal: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  // Keeps a right-to-left name above its subtitle.
  title: { textAlign: 'left' },
});
