import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../styles/theme';

/** More pages than this are shown as a number. */
const MAX_DOT_COUNT = 8;

type Props = { pageIndex: number; pageCount: number; onChange: (pageIndex: number) => void };

/** Its buttons turn the page for those who cannot swipe: users of a mouse, a keyboard or a screen reader. */
export const PageIndicator = ({ pageIndex, pageCount, onChange }: Props): ReactElement => {
  const { colors } = useTheme();
  const formatPosition = (index: number) => `${index + 1} of ${pageCount}`;
  const position = formatPosition(pageIndex);

  // Only a press is announced. The list also scrolls when a screen reader moves to a card, which it then reads.
  const turnToPage = (index: number) => {
    onChange(index);
    AccessibilityInfo.announceForAccessibility(`Page ${formatPosition(index)}`);
  };

  return (
    <View style={styles.indicator}>
      <IconButton
        icon="chevronLeft"
        label="Previous timetable"
        color={colors.secondaryText}
        isDisabled={pageIndex === 0}
        onPress={() => turnToPage(pageIndex - 1)}
      />
      <View accessible role="status" aria-label={`Page ${position}`} style={styles.position}>
        {pageCount > MAX_DOT_COUNT ? (
          <Typography variant="label" weight="medium" isTabular>
            {position}
          </Typography>
        ) : (
          Array.from({ length: pageCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: colors.control },
                index === pageIndex && [styles.currentDot, { backgroundColor: colors.text }],
              ]}
            />
          ))
        )}
      </View>
      <IconButton
        icon="chevronRight"
        label="Next timetable"
        color={colors.secondaryText}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => turnToPage(pageIndex + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  position: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  currentDot: { width: 18 },
});
