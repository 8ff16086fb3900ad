const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes mono samples between -1 and 1 as 16-bit linear PCM, which both platforms accept as a notification sound. */
export const encodeWav = (samples: number[], sampleRate: number): Buffer => {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return file;
};

/** The duration of a file in the layout that `encodeWav` writes, or `null` for any other file. */
export const readWavDurationSeconds = (file: Buffer): number | null => {
  const isLinearPcm = file.toString('ascii', 8, 16) === 'WAVEfmt ' && file.readUInt16LE(20) === 1;
  return isLinearPcm ? (file.length - HEADER_BYTE_COUNT) / file.readUInt32LE(28) : null;
};
