import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { UnreadableRecord } from '../../../entities/unreadableRecord';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/theme';
import { Card } from './Card';
import { explainRecord, RECORD_TITLES } from './unreadableRecordText';

type Props = { record: UnreadableRecord; onRequestDelete: (recordKey: string) => void };

export const UnreadableRecordCard = ({ record, onRequestDelete }: Props): ReactElement => {
  const { diagnosticsService, storageService } = useServices();
  const { colors } = useTheme();
  const { showSnackbar } = useSnackbar();
  const { key, kind, reason, rawText } = record;

  const shareMutation = useMutation({
    mutationFn: storageService.shareUnreadableRecord,
    onError: (error) => {
      diagnosticsService.recordError('storage.shareUnreadable', error);
      showSnackbar({ text: 'Couldn’t share the data. Try again' });
    },
  });

  const retryMutation = useMutation({
    mutationFn: storageService.retryUnreadableRecords,
    onSuccess: () => {
      const isStillUnreadable = storageService.store.getState().unreadableRecords.some((other) => other.key === key);
      showSnackbar({ text: isStillUnreadable ? 'The data still can’t be read' : 'Your data is back' });
    },
  });

  return (
    <Card>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.explanation}>
          <Icon name="warning" size={32} color={colors.danger} />
          <Typography role="heading" variant="heading" style={styles.text}>
            {RECORD_TITLES[kind]}
          </Typography>
          <Typography color="secondaryText" style={styles.text}>
            {explainRecord(record)}
          </Typography>
        </View>
        <View style={styles.actions}>
          {reason === 'readFailed' && (
            <Button
              label="Try again"
              isBusy={retryMutation.isPending}
              onPress={retryMutation.mutate}
              style={styles.action}
            />
          )}
          {rawText !== null && (
            <Button
              variant="tonal"
              icon="share"
              label="Share raw data"
              isBusy={shareMutation.isPending}
              onPress={() => shareMutation.mutate(rawText)}
              style={styles.action}
            />
          )}
          <Button
            variant="danger"
            icon="delete"
            label="Delete"
            onPress={() => onRequestDelete(key)}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: 180 },
  text: { textAlign: 'center' },
});
