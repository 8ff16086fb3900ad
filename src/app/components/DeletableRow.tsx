import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { spacing } from '../styles/theme';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  editLabel: string;
  deleteLabel: string;
  onEdit: () => void;
  onDelete: () => void;
}>;

/** An item of a list. A tap on `children` edits it, and the button at its end deletes it. */
export const DeletableRow = ({ editLabel, deleteLabel, onEdit, onDelete, children }: Props): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Touchable aria-label={editLabel} onPress={() => onEdit()} style={styles.content}>
        {children}
      </Touchable>
      <IconButton icon="delete" label={deleteLabel} size={20} color={colors.secondaryText} onPress={onDelete} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: { flex: 1 },
});
