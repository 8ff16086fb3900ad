import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../styles/theme';
import { Typography } from './Typography';

/** The validation message below a field. Renders nothing without `message`. */
export const FieldError = ({ message }: { message?: string }): ReactElement | null => {
  useAnnouncement(message);

  if (!message) return null;

  return (
    <Typography role="alert" variant="label" color="danger" style={styles.message}>
      {message}
    </Typography>
  );
};

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.xs },
});
