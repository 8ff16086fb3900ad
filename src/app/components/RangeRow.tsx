import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { preventTimeWrapping } from '../../entities/timeWrapping';
import type { IconName } from '../assets/icons';
import { spacing } from '../styles/theme';
import { FieldError } from './FieldError';
import { ListRow } from './ListRow';
import { Typography } from './Typography';
import { ValueChip } from './ValueChip';

type EdgeName = 'start' | 'end';
type Edge = { label: string; text: string; isInvalid?: boolean; picker: ReactNode };
type Props = Record<EdgeName, Edge> & { icon?: IconName; label: string; description?: string; error?: string };

/** A start and an end, each of which expands its picker below the row. */
export const RangeRow = ({ icon, label, description, error, ...edges }: Props): ReactElement => {
  const [expandedEdge, setExpandedEdge] = useState<EdgeName | null>(null);

  const toggleEdge = (name: EdgeName) => {
    Keyboard.dismiss();
    setExpandedEdge(name === expandedEdge ? null : name);
  };

  const renderChip = (name: EdgeName) => (
    <ValueChip
      label={edges[name].label}
      text={edges[name].text}
      isInvalid={edges[name].isInvalid}
      isExpanded={name === expandedEdge}
      onPress={() => toggleEdge(name)}
    />
  );

  return (
    <View>
      <ListRow icon={icon} label={label} description={description && preventTimeWrapping(description)}>
        <View style={styles.chips}>
          {renderChip('start')}
          <Typography aria-hidden color="secondaryText">
            –
          </Typography>
          {renderChip('end')}
        </View>
      </ListRow>
      <FieldError message={error} />
      {expandedEdge && (
        <View key={expandedEdge} style={styles.picker}>
          {edges[expandedEdge].picker}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: spacing.sm },
  picker: { paddingBottom: spacing.sm },
});
