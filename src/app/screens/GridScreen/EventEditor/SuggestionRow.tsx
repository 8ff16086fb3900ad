import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getColorName } from '../../../../entities/color';
import type { TitleAndColor } from '../../../../entities/preset';
import { ColorDot } from '../../../components/ColorDot';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../../styles/theme';

type Props = { query: string; suggestions: TitleAndColor[]; onChoose: (suggestion: TitleAndColor) => void };

/** Keeps its height without suggestions, so that the form does not move during typing. */
export const SuggestionRow = ({ query, suggestions, onChoose }: Props): ReactElement => {
  const { colors } = useTheme();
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
      {suggestions.map(({ title, color }) => (
        <Touchable
          key={color + title}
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
