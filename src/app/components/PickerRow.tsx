import { type PropsWithChildren, type ReactElement, useContext, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ExpandedPickerContext } from '../contexts/ExpandedPickerContext';
import { spacing } from '../styles/theme';
import { FieldError } from './FieldError';
import { ListRow } from './ListRow';
import { ValueChip } from './ValueChip';

type Props = PropsWithChildren<{ label: string; text: string; error?: string; isDisabled?: boolean }>;

/** A row that shows its value as `text`. A tap on the value expands `children`, the picker, below the row. */
export const PickerRow = ({ label, text, error, isDisabled, children }: Props): ReactElement => {
  const id = useId();
  const ownState = useState<string | null>(null);
  const [expandedId, setExpandedId] = useContext(ExpandedPickerContext) ?? ownState;
  const isExpanded = expandedId === id;

  const togglePicker = () => {
    Keyboard.dismiss();
    setExpandedId(isExpanded ? null : id);
  };

  return (
    <View>
      <ListRow label={label}>
        <ValueChip
          label={label}
          text={text}
          isExpanded={isExpanded}
          isInvalid={!!error}
          isDisabled={isDisabled}
          onPress={togglePicker}
        />
      </ListRow>
      <FieldError message={error} />
      {isExpanded && <View style={styles.picker}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { paddingBottom: spacing.sm },
});
