import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { ALERT_SOUNDS, getAlertSound, type SoundId } from '../../../entities/alertSound';
import { useServices } from '../../contexts/ServiceContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ListSection } from '../ListSection';
import { Touchable } from '../Touchable';

type Props = { value: string; onChange: (soundId: SoundId) => void };

/** A tap chooses a sound and plays it. */
export const SoundPicker = ({ value, onChange }: Props): ReactElement => {
  const { colors } = useTheme();
  const { diagnosticsService, soundPlayer } = useServices();
  const { showSnackbar } = useSnackbar();
  const selectedId = getAlertSound(value).id;

  useEffect(() => soundPlayer.stopSound, [soundPlayer]);

  const chooseSound = (soundId: SoundId) => {
    onChange(soundId);
    soundPlayer.playSound(soundId).catch((error: unknown) => {
      diagnosticsService.recordError('sound.play', error);
      showSnackbar({ text: 'Couldn’t play this sound' });
    });
  };

  return (
    <View role="radiogroup" aria-label="Sound">
      <ListSection title="Sound">
        {ALERT_SOUNDS.map(({ id, name }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === selectedId}
            onPress={() => chooseSound(id)}
          >
            <ListRow
              icon="sound"
              label={name}
              accessory={id === selectedId && <Icon name="check" color={colors.accent} />}
            />
          </Touchable>
        ))}
      </ListSection>
    </View>
  );
};
