import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '../../../components/ScrollContent';
import { useTheme } from '../../../contexts/ThemeContext';
import { useBackButton } from '../../../hooks/useBackButton';
import { spacing } from '../../../styles/theme';

type Props = PropsWithChildren<{ label: string; header?: ReactNode; onRequestClose: () => void }>;

export const SidePane = ({ label, header, onRequestClose, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const { top, right, bottom } = useSafeAreaInsets();

  useBackButton(useIsFocused(), onRequestClose);

  return (
    <KeyboardAvoidingView
      role="region"
      aria-label={label}
      onAccessibilityEscape={onRequestClose}
      behavior="padding"
      style={[
        styles.pane,
        { paddingTop: top, paddingRight: right, backgroundColor: colors.background, borderColor: colors.divider },
      ]}
    >
      <View style={styles.header}>{header}</View>
      <ScrollContent contentStyle={{ paddingBottom: bottom + spacing.lg }}>{children}</ScrollContent>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  pane: { width: 380, maxWidth: '50%', borderLeftWidth: 1 },
  header: { paddingTop: spacing.xs },
});
