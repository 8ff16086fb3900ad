import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldError } from '../../components/FieldError';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServiceContext';
import { spacing } from '../../styles/theme';

export const EntryActions = ({ entryCount }: { entryCount: number }): ReactElement => {
  const { diagnosticsService } = useServices();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const sharing = useMutation({
    mutationFn: diagnosticsService.shareEntries,
    onError: (error) => diagnosticsService.recordError('diagnostics.share', error),
  });

  return (
    <View style={styles.container}>
      <ButtonRow>
        <Button icon="share" label="Share" isBusy={sharing.isPending} onPress={sharing.mutate} />
        <Button variant="card" icon="delete" label="Clear" onPress={() => setIsConfirmingClear(true)} />
      </ButtonRow>
      <FieldError message={sharing.isError ? 'The list couldn’t be shared. Try again.' : undefined} />
      <Typography role="heading" variant="caption" color="secondaryText" style={styles.count}>
        {entryCount === 1 ? '1 error' : `${entryCount} errors, newest first`}
      </Typography>
      <ConfirmDialog
        isOpen={isConfirmingClear}
        title="Clear recorded errors?"
        message="Your timetables stay as they are."
        confirmLabel="Clear"
        isDestructive
        onConfirm={diagnosticsService.clearEntries}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: spacing.screenMargin },
  count: { paddingTop: spacing.xl },
});
