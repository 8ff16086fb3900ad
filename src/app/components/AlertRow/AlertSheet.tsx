import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Alert, describeOffset, listOffsetChoices } from '../../../entities/alert';
import { spacing } from '../../styles/theme';
import { Button } from '../Button';
import { ListSection } from '../ListSection';
import { Select } from '../Select';
import { Sheet } from '../Sheet';
import { SheetHeader } from '../SheetHeader';
import { SoundPicker } from './SoundPicker';

type Props = {
  isOpen: boolean;
  title: string;
  confirm: { label: string; onPress: () => void };
  alert: Alert;
  onChange: (alert: Alert) => void;
  /** Omit it if there is no alert to remove. */
  onRemove?: () => void;
  onClose: () => void;
};

export const AlertSheet = ({ isOpen, title, confirm, alert, onChange, onRemove, onClose }: Props): ReactElement => (
  <Sheet
    isOpen={isOpen}
    label={title}
    header={<SheetHeader title={title} onCancel={onClose} confirm={confirm} />}
    onRequestClose={onClose}
  >
    <View style={styles.content}>
      <ListSection title="When">
        <Select
          label="When"
          options={listOffsetChoices(alert.offsetMin).map((value) => ({ value, label: describeOffset(value) }))}
          value={alert.offsetMin}
          onChange={(offsetMin) => onChange({ ...alert, offsetMin })}
        />
      </ListSection>
      <SoundPicker value={alert.soundId} onChange={(soundId) => onChange({ ...alert, soundId })} />
      {onRemove && <Button variant="danger" label="Remove alert" onPress={onRemove} />}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
