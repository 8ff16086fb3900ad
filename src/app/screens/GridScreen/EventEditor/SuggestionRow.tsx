import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { TitleAndColor } from '../../../../entities/preset';
import { Typography } from '../../../components/Typography';
import { sizes, spacing } from '../../../styles/theme';
import { SuggestionChip } from './SuggestionChip';

const INITIAL_CHIP_COUNT = 5;

type Props = { query: string; suggestions: TitleAndColor[]; onChoose: (suggestion: TitleAndColor) => void };

/** Keeps its height without suggestions, so that the form does not move during typing. */
export const SuggestionRow = ({ query, suggestions, onChoose }: Props): ReactElement => {
  // The chips beyond the edge of the sheet mount after its first paint.
  const mountedCount = useDeferredValue(Infinity, INITIAL_CHIP_COUNT);
  const scrollRef = useRef<ScrollView>(null);

  // The closest match is first, where a row that was scrolled would hide it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.slice(0, mountedCount).map(({ title, color }) => (
        <SuggestionChip key={color + title} title={title} color={color} onChoose={onChoose} />
      ))}
      {suggestions.length === 0 && (
        <Typography variant="label" color="secondaryText">
          No matching titles
        </Typography>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm, marginHorizontal: -spacing.screenMargin },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screenMargin,
  },
});
