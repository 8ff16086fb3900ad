import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatShortDate } from '../../../../../entities/isoDate';
import { Touchable } from '../../../../components/Touchable';
import { Typography } from '../../../../components/Typography';
import { sizes, spacing } from '../../../../styles/theme';

type Props = { date: string; isSkipped: boolean; onPress: () => void };

export const SkipDateButton = ({ date, isSkipped, onPress }: Props): ReactElement => {
  const actionText = isSkipped ? 'Don’t skip' : 'Skip this date';

  return (
    <Touchable aria-label={`${actionText}, ${formatShortDate(date)}`} onPress={() => onPress()} style={styles.button}>
      <Typography variant="label" weight="semiBold" color="accent" style={styles.text}>
        {actionText}
      </Typography>
      <Typography variant="caption" color="secondaryText" style={styles.text}>
        {formatShortDate(date)}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center', flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  text: { textAlign: 'right' },
});
