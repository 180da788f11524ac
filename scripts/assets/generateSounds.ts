import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../environment';

const SAMPLE_RATE_HZ = 32_000;
const PEAK_AMPLITUDE = 31_000;
const FADE_OUT_SEC = 0.15;

/** A vibration mode: frequency in Hz, relative amplitude, and decay time constant in seconds. */
type Mode = [frequencyHz: number, amplitude: number, decaySec: number];

// A steel gong bell has inharmonic modes. Each close pair beats, which gives the shimmer.
const BELL_MODES: Mode[] = [
  [742, 0.5, 0.9],
  [745, 0.3, 0.9],
  [1794, 1, 0.7],
  [1800, 0.55, 0.7],
  [3105, 0.7, 0.42],
  [3114, 0.4, 0.42],
  [4630, 0.42, 0.24],
  [6345, 0.28, 0.13],
  [8220, 0.2, 0.06],
  [10_240, 0.15, 0.02],
];
// Wood damps its modes within a few hundredths of a second.
const CLAPPER_MODES: Mode[] = [
  [620, 0.6, 0.022],
  [1130, 1, 0.024],
  [1710, 0.9, 0.017],
  [2480, 0.7, 0.011],
  [3650, 0.45, 0.007],
];

interface Sound {
  modes: Mode[];
  strikeTimesSec: number[];
  durationSec: number;
}

// Android resource names allow underscores but no hyphens.
const SOUNDS: Record<string, Sound> = {
  round_start: { modes: BELL_MODES, strikeTimesSec: [0], durationSec: 2 },
  round_end: { modes: BELL_MODES, strikeTimesSec: [0, 0.26, 0.52], durationSec: 2.4 },
  final_bell: {
    modes: BELL_MODES,
    strikeTimesSec: [0, 0.17, 0.34, 0.51, 0.68, 0.85, 1.02],
    durationSec: 3.2,
  },
  warning: { modes: CLAPPER_MODES, strikeTimesSec: [0, 0.19, 0.38], durationSec: 0.75 },
  silence: { modes: [], strikeTimesSec: [], durationSec: 1 },
};

function getStrikeSample(modes: Mode[], timeSec: number): number {
  if (timeSec < 0) return 0;
  // A fast chirp aliases into repeatable noise, which is the hammer's click.
  const click = Math.sin(timeSec * timeSec * 9e9) * Math.exp(-timeSec / 0.004);
  return modes.reduce(
    (sum, [frequencyHz, amplitude, decaySec]) =>
      sum +
      amplitude * Math.exp(-timeSec / decaySec) * Math.sin(2 * Math.PI * frequencyHz * timeSec),
    click,
  );
}

function synthesizeSamples({ modes, strikeTimesSec, durationSec }: Sound): Int16Array {
  return Int16Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const sample = strikeTimesSec.reduce(
      (sum, strikeSec) => sum + getStrikeSample(modes, timeSec - strikeSec),
      0,
    );
    // tanh limits the peaks, so that the sound is loud on a phone's speaker without clipping.
    return (
      PEAK_AMPLITUDE * Math.tanh(sample * 0.5) * Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC)
    );
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const outputDirectory = path.join(REPOSITORY_ROOT, 'assets', 'sounds');
mkdirSync(outputDirectory, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(outputDirectory, `${name}.wav`), encodeWav(synthesizeSamples(sound)));
}
