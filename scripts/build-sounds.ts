// Usage: npx tsx scripts/build-sounds.ts. Synthesises the alarm sounds into assets/sounds.
import { mkdirSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { master, RATE_HZ } from './sounds/master';
import { VOICES } from './sounds/voices';

/** iOS plays its default sound in place of one over 30 s. */
const NOTIFICATION_S = 28;

function save(folder: string, name: string, samples: number[]) {
  const wave = new WaveFile();
  wave.fromScratch(1, RATE_HZ, '16', samples);
  mkdirSync(`assets/sounds/${folder}`, { recursive: true });
  writeFileSync(`assets/sounds/${folder}/${name}.wav`, wave.toBuffer());
}

for (const [name, voice] of Object.entries(VOICES)) {
  const cycle = master(voice);
  const cycles = Math.floor(NOTIFICATION_S / voice.cycleS);
  save('loops', name, cycle);
  save('notifications', name, Array.from({ length: cycles }, () => cycle).flat());
}
