import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { findLeastUsedColor } from '../../../entities/color';
import { type Preset, titleAndColorSchema } from '../../../entities/preset';
import { ColorPicker } from '../../components/ColorPicker';
import { FormSheet } from '../../components/FormSheet';
import { TitleTextField } from '../../components/TitleTextField';
import { useServices } from '../../contexts/ServiceContext';
import { spacing } from '../../styles/theme';

/** Without `preset`, the sheet adds one. */
type Props = { isOpen: boolean; preset?: Preset; onClose: () => void };

export const PresetSheet = ({ isOpen, preset, onClose }: Props): ReactElement => {
  const { presetService } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(titleAndColorSchema),
    defaultValues: {
      title: preset?.title ?? '',
      color: preset?.color ?? findLeastUsedColor(presetService.store.getState()),
    },
  });

  const savePreset = handleSubmit((pair) => {
    const result = preset ? presetService.updatePreset(preset.id, pair) : presetService.addPreset(pair);
    if (result.ok) onClose();
    else setError('title', { message: result.message });
  });

  return (
    <FormSheet
      isOpen={isOpen}
      title={preset ? 'Edit preset' : 'New preset'}
      confirm={{ label: 'Save', onPress: savePreset }}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <Controller
          control={control}
          name="title"
          render={({ field, fieldState }) => (
            <TitleTextField
              ref={field.ref}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              autoFocus={!preset}
            />
          )}
        />
        <Controller
          control={control}
          name="color"
          render={({ field, fieldState }) => (
            <ColorPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
