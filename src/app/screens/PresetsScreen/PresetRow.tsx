import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorName } from '../../../entities/color';
import type { Preset } from '../../../entities/preset';
import { ColorDot } from '../../components/ColorDot';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing } from '../../styles/theme';

type Props = { preset: Preset; onEdit: () => void; onDelete: () => void };

export const PresetRow = ({ preset, onEdit, onDelete }: Props): ReactElement => {
  const { colors } = useTheme();
  const name = `${preset.title}, ${getColorName(preset.color)}`;

  return (
    <View style={styles.row}>
      <Touchable aria-label={`Edit ${name}`} onPress={onEdit} style={styles.main}>
        <ColorDot color={preset.color} size={24} />
        <Typography weight="medium" style={styles.title}>
          {preset.title}
        </Typography>
      </Touchable>
      <IconButton icon="delete" label={`Delete ${name}`} size={20} color={colors.secondaryText} onPress={onDelete} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: 'left' },
});
