// Synthesises the alarm sounds into assets/sounds.
import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { VOICES, type Voice } from './sounds/voices';

const RATE_HZ = 16_000;
const PEAK = 0.97 * 32767;
/** iOS plays its default sound in place of one over 30 s. */
const NOTIFICATION_S = 28;

/** Soft clipping raises the loudness that a given peak can carry. */
function cycleOf({ cycleS, drive, at }: Voice) {
  const raw = Array.from({ length: Math.round(cycleS * RATE_HZ) }, (_, i) => at(i / RATE_HZ));
  const peak = raw.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return raw.map((sample) => Math.round((PEAK * Math.tanh((drive * sample) / peak)) / Math.tanh(drive)));
}

function save(folder: string, name: string, samples: number[]) {
  const wave = new WaveFile();
  wave.fromScratch(1, RATE_HZ, '16', samples);
  mkdirSync(`assets/sounds/${folder}`, { recursive: true });
  writeFileSync(`assets/sounds/${folder}/${name}.wav`, wave.toBuffer());
}

for (const [name, voice] of Object.entries(VOICES)) {
  const cycle = cycleOf(voice);
  save('loops', name, cycle);
  save(
    'notifications',
    name,
    Array.from({ length: Math.floor(NOTIFICATION_S / voice.cycleS) }, () => cycle).flat(),
  );
}
