export const SAMPLE_RATE = 32_000;

/** -3 dB of full scale. */
const MAX_PEAK = 0.7;
/** The level of the loudest 200 ms, the same for every sound. */
const TARGET_RMS = 0.24;
const FADE_OUT_SECONDS = 0.25;

/** A sine component: its frequency as a ratio to the note's, its amplitude, and its decay time constant in seconds. */
type Overtone = [ratio: number, amplitude: number, decaySeconds: number];

export type Instrument = {
  attackSeconds: number;
  overtones: Overtone[];
  /** A note starts this fraction below its pitch and rises to it. */
  bend?: number;
};

/** `pitch` is a MIDI note number: 69 is A4, 440 Hz. */
type Note = [startSeconds: number, pitch: number];

export type Score = { instrument: Instrument; notes: Note[]; durationSeconds: number };

const BEND_SECONDS = 0.03;

const getNoteSample = ({ attackSeconds, overtones, bend = 0 }: Instrument, pitch: number, seconds: number): number => {
  if (seconds < 0) return 0;

  const frequency = 440 * 2 ** ((pitch - 69) / 12);
  const phase = 2 * Math.PI * frequency * (seconds - bend * BEND_SECONDS * (1 - Math.exp(-seconds / BEND_SECONDS)));
  const attackGain = Math.sin((Math.PI / 2) * Math.min(1, seconds / attackSeconds)) ** 2;
  return overtones.reduce(
    (sum, [ratio, amplitude, decaySeconds]) =>
      sum + attackGain * amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(ratio * phase),
    0,
  );
};

const measureMaxRms = (samples: number[]): number => {
  const windowLength = SAMPLE_RATE / 5;
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - windowLength] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return Math.sqrt(maxEnergy / windowLength);
};

/** Returns mono samples between -1 and 1 that start and end in silence. */
export const renderScore = ({ instrument, notes, durationSeconds }: Score): number[] => {
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const fadeGain = Math.min(1, (durationSeconds - seconds) / FADE_OUT_SECONDS);
    return fadeGain * notes.reduce((sum, [start, pitch]) => sum + getNoteSample(instrument, pitch, seconds - start), 0);
  });

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_RMS / measureMaxRms(samples), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
};
