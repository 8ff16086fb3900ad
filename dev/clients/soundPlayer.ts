import type { SoundPlayer } from '../../src/clients/soundPlayer';
import { getSoundFileName } from '../../src/entities/alertSound';

const SOUND_DIRECTORY_URL = '/assets/android/app/src/main/res/raw';

export const createBrowserSoundPlayer = (): SoundPlayer => {
  const audio = new Audio();

  return {
    playSound: async (soundId) => {
      audio.src = `${SOUND_DIRECTORY_URL}/${getSoundFileName(soundId)}`;
      await audio.play().catch((error: DOMException) => {
        // `play` rejects with this name when another sound or `stopSound` interrupts the load.
        if (error.name !== 'AbortError') throw error;
      });
    },
    stopSound: () => audio.pause(),
  };
};
