import Sound from 'react-native-sound';

import type { SoundPlayer } from '../clients/soundPlayer';
import { getSoundFileName } from '../entities/alertSound';

export const createNativeSoundPlayer = (): SoundPlayer => {
  let currentSound: Sound | null = null;

  // Releasing a sound stops it. It has no effect on one that is still loading.
  const stopSound = (): void => {
    currentSound?.release();
    currentSound = null;
  };

  return {
    stopSound,
    playSound: (soundId) =>
      new Promise((resolve, reject) => {
        stopSound();
        // A preview is audible with the iPhone's silent switch on, and does not interrupt other apps' audio.
        Sound.setCategory('Playback', true);

        const sound = new Sound(getSoundFileName(soundId), Sound.MAIN_BUNDLE, (error: unknown) => {
          if (error) return reject(new Error(`Cannot load sound "${soundId}": ${JSON.stringify(error)}`));

          if (sound === currentSound) sound.play(() => sound.release());
          else sound.release();
          resolve();
        });
        currentSound = sound;
      }),
  };
};
