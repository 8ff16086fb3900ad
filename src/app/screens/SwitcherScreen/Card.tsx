import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../styles/theme';

export const Card = ({ children }: PropsWithChildren): ReactElement => {
  const { colors } = useTheme();

  return <View style={[styles.card, { backgroundColor: colors.card }]}>{children}</View>;
};

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.card, boxShadow: '0 2px 12px rgba(0, 0, 0, 0.08)' },
});
