import { hashText } from './hashText';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const NOTE_DURATION_SEC = 0.4;
const PENTATONIC_FREQUENCIES = [261.63, 293.66, 329.63, 392, 440, 523.25];

/** Returns a 16-bit mono WAV file of exactly `durationSec`: a quiet melody derived from `prompt`. */
export function createAudio(prompt: string, durationSec: number): Buffer {
  const seed = hashText(prompt);
  const samples = Int16Array.from({ length: Math.round(durationSec * SAMPLE_RATE) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const noteTimeSec = timeSec % NOTE_DURATION_SEC;
    const noteSeed = seed.readUInt8(Math.floor(timeSec / NOTE_DURATION_SEC) % seed.length);
    const frequency = PENTATONIC_FREQUENCIES[noteSeed % PENTATONIC_FREQUENCIES.length] ?? 0;
    const envelope = Math.min(1, noteTimeSec * 100) * Math.exp(-noteTimeSec * 12);
    return 6_000 * envelope * Math.sin(2 * Math.PI * frequency * noteTimeSec);
  });
  return Buffer.concat([createWavHeader(samples.byteLength), Buffer.from(samples.buffer)]);
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}
