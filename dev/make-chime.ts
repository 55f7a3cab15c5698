// Writes the app's chime, three rising bell notes: npx tsx dev/make-chime.ts
import { writeFileSync } from 'node:fs';

const SAMPLES_PER_SECOND = 16_000;
const SECONDS = 1;
const notes = [
  { hertz: 784, start: 0 },
  { hertz: 1047, start: 0.14 },
  { hertz: 1319, start: 0.28 },
];

function bell(hertz: number, age: number): number {
  if (age < 0) return 0;
  const loudness = Math.min(age / 0.005, 1) * Math.exp(-7 * age);
  const phase = 2 * Math.PI * hertz * age;
  return loudness * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

function littleEndian(bytes: number, ...values: number[]): Buffer {
  const buffer = Buffer.alloc(bytes * values.length);
  values.forEach((value, index) => buffer.writeIntLE(value, index * bytes, bytes));
  return buffer;
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(4, body.length), body]);
}

const wave = Array.from({ length: SAMPLES_PER_SECOND * SECONDS }, (_, index) =>
  notes.reduce((sum, { hertz, start }) => sum + bell(hertz, index / SAMPLES_PER_SECOND - start), 0),
);
const peak = Math.max(...wave.map(Math.abs));
const samples = wave.map((level) => Math.round((level / peak) * 30_000));

const sixteenBitMono = [
  littleEndian(2, 1, 1),
  littleEndian(4, SAMPLES_PER_SECOND, SAMPLES_PER_SECOND * 2),
  littleEndian(2, 2, 16),
];
writeFileSync(
  new URL('../app/assets/sounds/chime.wav', import.meta.url),
  chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', ...sixteenBitMono),
    chunk('data', littleEndian(2, ...samples)),
  ),
);
