/** Writes the sounds in assets/sounds. Run it from the project's root. */
import { writeFileSync } from 'node:fs';
import { range, sumBy } from 'es-toolkit';

const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const LENGTH_SEC = 1.5;
const ATTACK_SEC = 0.008;
const FADE_OUT_SEC = 0.3;
const PEAK = 0.7 * 0x7fff;

interface Sound {
  notes: { hertz: number; startSec: number }[];
  /** Overtones fade faster than the note itself, as they do in a struck bar. */
  partials: { multiple: number; gain: number; decayPerSec: number }[];
}

/**
 * Both are high enough to carry over a walking pad's motor from a phone's speaker. Each name is
 * also an Android resource's, which allows only small letters, digits and underscores.
 */
const SOUNDS: Record<string, Sound> = {
  // A bell that rises through G5, B5 and D6, and rings on.
  chime: {
    notes: [
      { hertz: 783.99, startSec: 0 },
      { hertz: 987.77, startSec: 0.17 },
      { hertz: 1174.66, startSec: 0.34 },
    ],
    partials: [
      { multiple: 1, gain: 1, decayPerSec: 3.5 },
      { multiple: 2, gain: 0.2, decayPerSec: 7 },
      { multiple: 4, gain: 0.05, decayPerSec: 16 },
    ],
  },
  // A dry, wooden call that falls from A5 to E5, twice.
  break_over: {
    notes: [
      { hertz: 880, startSec: 0 },
      { hertz: 659.26, startSec: 0.16 },
      { hertz: 880, startSec: 0.62 },
      { hertz: 659.26, startSec: 0.78 },
    ],
    partials: [
      { multiple: 1, gain: 1, decayPerSec: 10 },
      { multiple: 3, gain: 0.35, decayPerSec: 22 },
    ],
  },
};

function strike({ partials }: Sound, hertz: number, sec: number): number {
  if (sec < 0) return 0;
  const tone = sumBy(
    partials,
    ({ multiple, gain, decayPerSec }) =>
      gain * Math.exp(-decayPerSec * sec) * Math.sin(2 * Math.PI * hertz * multiple * sec),
  );
  return tone * Math.min(1, sec / ATTACK_SEC);
}

function littleEndian(value: number, bytes: number): Buffer {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
}

function riffChunk(name: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(body.length, 4), body]);
}

function samplesOf(sound: Sound): Buffer[] {
  const wave = range(LENGTH_SEC * SAMPLE_RATE).map(index => {
    const sec = index / SAMPLE_RATE;
    const fade = Math.min(1, (LENGTH_SEC - sec) / FADE_OUT_SEC);
    return fade * sumBy(sound.notes, ({ hertz, startSec }) => strike(sound, hertz, sec - startSec));
  });
  const scale = PEAK / Math.max(...wave.map(Math.abs));
  return wave.map(level => littleEndian(Math.round(level * scale), BYTES_PER_SAMPLE));
}

const format = {
  pcm: littleEndian(1, 2),
  channels: littleEndian(1, 2),
  samplesPerSec: littleEndian(SAMPLE_RATE, 4),
  bytesPerSec: littleEndian(SAMPLE_RATE * BYTES_PER_SAMPLE, 4),
  bytesPerFrame: littleEndian(BYTES_PER_SAMPLE, 2),
  bitsPerSample: littleEndian(8 * BYTES_PER_SAMPLE, 2),
};

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(
    `assets/sounds/${name}.wav`,
    riffChunk('RIFF', [
      Buffer.from('WAVE'),
      riffChunk('fmt ', Object.values(format)),
      riffChunk('data', samplesOf(sound)),
    ]),
  );
}
