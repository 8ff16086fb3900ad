/** The first one is the default. Stored alerts and Android's notification channels refer to the ids. */
export const ALERT_SOUNDS = [
  { id: 'chime', name: 'Chime' },
  { id: 'marimba', name: 'Marimba' },
  { id: 'harp', name: 'Harp' },
  { id: 'bell', name: 'School bell' },
  { id: 'droplet', name: 'Droplet' },
  { id: 'sunrise', name: 'Sunrise' },
] as const;

export type AlertSound = (typeof ALERT_SOUNDS)[number];
export type SoundId = AlertSound['id'];

/** An unknown `soundId`, which an imported file can hold, gives the default sound. */
export const getAlertSound = (soundId: string): AlertSound =>
  ALERT_SOUNDS.find(({ id }) => id === soundId) ?? ALERT_SOUNDS[0];

export const getSoundFileName = (soundId: SoundId): string => `alert_${soundId}.wav`;
