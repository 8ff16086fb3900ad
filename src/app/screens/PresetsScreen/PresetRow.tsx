import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorName } from '../../../entities/color';
import type { Preset } from '../../../entities/preset';
import { ColorDot } from '../../components/ColorDot';
import { DeletableRow } from '../../components/DeletableRow';
import { Typography } from '../../components/Typography';
import { sizes, spacing } from '../../styles/theme';

type Props = { preset: Preset; onEdit: () => void; onDelete: () => void };

export const PresetRow = ({ preset, onEdit, onDelete }: Props): ReactElement => {
  const name = `${preset.title}, ${getColorName(preset.color)}`;

  return (
    <DeletableRow editLabel={`Edit ${name}`} deleteLabel={`Delete ${name}`} onEdit={onEdit} onDelete={onDelete}>
      <View style={styles.content}>
        <ColorDot color={preset.color} size={24} />
        <Typography weight="medium" style={styles.title}>
          {preset.title}
        </Typography>
      </View>
    </DeletableRow>
  );
};

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: 'left' },
});
