import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '../../assets/icons';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../styles/theme';

type Props = { icon: IconName; title: string; description: string; isBusy?: boolean; onPress: () => void };

export const OutputRow = ({ icon, title, description, isBusy, onPress }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} color={colors.accent} />
      </View>
      <View style={styles.labels}>
        <Typography weight="semiBold">{title}</Typography>
        <Typography variant="label" color="secondaryText">
          {description}
        </Typography>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="chevronRight" size={20} color={colors.secondaryText} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
  },
  labels: { flex: 1, gap: spacing.xs / 2 },
});
