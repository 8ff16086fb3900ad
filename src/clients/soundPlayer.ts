import type { SoundId } from '../entities/alertSound';

export type SoundPlayer = {
  /** Stops the current sound. Resolves when the new one has started, and rejects if it cannot be loaded. */
  playSound: (soundId: SoundId) => Promise<void>;
  stopSound: () => void;
};
