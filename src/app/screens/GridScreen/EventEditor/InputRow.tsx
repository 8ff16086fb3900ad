import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../assets/icons';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { sizes, spacing } from '../../../styles/theme';

type Props = PropsWithChildren<{ icon: IconName; error: string | undefined }>;

/** The layout of a `ListRow` for an input that grows. The icon stays beside the first line. */
export const InputRow = ({ icon, error, children }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name={icon} size={20} color={colors.secondaryText} />
        </View>
        <View style={styles.content}>{children}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  icon: { justifyContent: 'center', height: sizes.row },
  content: { flex: 1 },
});
