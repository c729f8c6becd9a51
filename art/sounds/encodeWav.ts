import { SAMPLE_RATE_HZ, type Signal } from './signal';

const HEADER_BYTE_COUNT = 44;
const CHUNK_HEADER_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const LINEAR_PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32767;

/** Encodes `signal` as 16-bit mono linear PCM, a format that iOS notification sounds accept. */
export function encodeWav(signal: Signal): Buffer {
  const dataByteCount = signal.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - CHUNK_HEADER_BYTE_COUNT, 4);
  file.write('WAVE', 8);

  file.write('fmt ', 12);
  file.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  file.writeUInt16LE(LINEAR_PCM_FORMAT, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);

  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  signal.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * INT16_MAX), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE);
  });
  return file;
}
