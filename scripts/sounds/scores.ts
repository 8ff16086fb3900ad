import type { SoundId } from '../../src/entities/alertSound';
import type { Instrument, Score } from './synthesis';

// A phone's speaker reproduces little below 400 Hz, so every note is above it.

/** The modes of a free metal bar. */
const METAL_BAR: Instrument = {
  attackSeconds: 0.003,
  overtones: [
    [1, 1, 0.5],
    [2.76, 0.22, 0.2],
    [5.4, 0.06, 0.07],
  ],
};

/** A marimba bar is tuned to 1:4:10. */
const WOODEN_BAR: Instrument = {
  attackSeconds: 0.002,
  overtones: [
    [1, 1, 0.16],
    [4, 0.3, 0.04],
    [10, 0.06, 0.012],
  ],
};

const PLUCKED_STRING: Instrument = {
  attackSeconds: 0.004,
  overtones: [1, 2, 3, 4, 5].map((harmonic) => [harmonic, 1 / harmonic ** 1.7, 0.55 / harmonic]),
};

/** The two close overtones beat slowly. */
const TUBULAR_BELL: Instrument = {
  attackSeconds: 0.004,
  overtones: [
    [1, 1, 0.7],
    [2, 0.4, 0.55],
    [2.006, 0.2, 0.55],
    [3, 0.25, 0.35],
    [4.2, 0.12, 0.2],
    [5.4, 0.05, 0.1],
  ],
};

const WATER_DROP: Instrument = {
  attackSeconds: 0.004,
  bend: 0.45,
  overtones: [
    [1, 1, 0.09],
    [2, 0.06, 0.04],
  ],
};

const SOFT_PAD: Instrument = {
  attackSeconds: 0.3,
  overtones: [
    [1, 1, 0.7],
    [1.004, 0.4, 0.7],
    [2, 0.2, 0.5],
    [3, 0.06, 0.4],
  ],
};

export const SCORES: Record<SoundId, Score> = {
  chime: {
    instrument: METAL_BAR,
    durationSeconds: 2,
    notes: [
      [0, 84],
      [0.2, 91],
    ],
  },
  marimba: {
    instrument: WOODEN_BAR,
    durationSeconds: 1.4,
    notes: [
      [0, 72],
      [0.14, 79],
      [0.28, 76],
      [0.56, 79],
      [0.7, 84],
    ],
  },
  harp: {
    instrument: PLUCKED_STRING,
    durationSeconds: 2.2,
    notes: [69, 71, 73, 76, 78, 81, 85].map((pitch, index) => [index * 0.075, pitch]),
  },
  bell: {
    instrument: TUBULAR_BELL,
    durationSeconds: 3.6,
    notes: [
      [0, 78],
      [0.45, 74],
      [0.9, 76],
      [1.35, 69],
    ],
  },
  droplet: {
    instrument: WATER_DROP,
    durationSeconds: 1,
    notes: [
      [0, 83],
      [0.2, 88],
      [0.48, 86],
    ],
  },
  sunrise: {
    instrument: SOFT_PAD,
    durationSeconds: 3,
    notes: [
      [0, 70],
      [0.25, 77],
      [0.5, 81],
      [0.75, 86],
    ],
  },
};
