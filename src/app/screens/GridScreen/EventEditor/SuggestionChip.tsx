import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorName } from '../../../../entities/color';
import type { TitleAndColor } from '../../../../entities/preset';
import { ColorDot } from '../../../components/ColorDot';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../../styles/theme';

type Props = TitleAndColor & { onChoose: (suggestion: TitleAndColor) => void };

export const SuggestionChip = memo(({ title, color, onChoose }: Props) => {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={`Use ${title}, ${getColorName(color)}`}
      onPress={() => onChoose({ title, color })}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors.field }]}>
        <ColorDot color={color} size={10} />
        <Typography variant="label" weight="medium" numberOfLines={1} style={styles.title}>
          {title}
        </Typography>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
});
