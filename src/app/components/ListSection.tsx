import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpandedPickerContext } from '../contexts/ExpandedPickerContext';
import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../styles/theme';
import { Divider } from './Divider';
import { Typography } from './Typography';

type Props = PropsWithChildren<{
  title?: string;
  footer?: string;
  /** Draws the rows on a card, for a grouped screen. */
  isCard?: boolean;
}>;

/** Puts a divider between its children. Wrap a row and its inline picker in one fragment to keep them together. */
export const ListSection = ({ title, footer, isCard, children }: Props): ReactElement => {
  const { colors } = useTheme();
  const expandedPickerState = useState<string | null>(null);
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {!!title && (
        <Typography role="heading" variant="caption" color="secondaryText">
          {title}
        </Typography>
      )}
      <View style={isCard && [styles.card, { backgroundColor: colors.card }]}>
        <ExpandedPickerContext value={expandedPickerState}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
        </ExpandedPickerContext>
      </View>
      {!!footer && (
        <Typography variant="caption" color="secondaryText">
          {footer}
        </Typography>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingHorizontal: spacing.lg, borderRadius: radii.button },
});
