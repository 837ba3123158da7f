import type { Sound } from '../../src/lib/alarms/sounds';

const TAU = 2 * Math.PI;

/** One cycle of a sound, as pressure against seconds. Each begins and ends in silence, so loops do not click. */
export type Voice = { cycleS: number; drive: number; at: (s: number) => number };

const sum = (count: number, term: (n: number) => number) =>
  Array.from({ length: count }, (_, i) => term(i + 1)).reduce((a, b) => a + b);

/** 1 between `fromS` and `toS`, with ramps at each end. */
const gate = (s: number, fromS: number, toS: number, rampS: number) =>
  Math.max(0, Math.min(1, (s - fromS) / rampS, (toS - s) / rampS));

/** A horn's bell favours one band; a phone's speaker gives almost nothing under 500 Hz, so the band lies above. */
const resonance = (hz: number, peakHz: number, octaves: number) =>
  Math.exp(-((Math.log2(hz / peakHz) / octaves) ** 2));

const reed = (turns: number, hz: number, peakHz: number) =>
  sum(
    Math.floor(4000 / hz),
    (n) => resonance(n * hz, peakHz, 1.1) * Math.sin(TAU * n * turns + 0.35 * n * n),
  );

/** A diaphone: a long blast that ends in its falling grunt. The ear supplies the missing fundamental. */
function foghorn(s: number) {
  const [hz, gruntAtS, fallHzPerS] = [147, 2.1, 90];
  const gruntS = Math.max(0, s - gruntAtS);
  const turns = hz * s - (fallHzPerS * gruntS ** 2) / 2;
  return gate(s, 0, 2.6, 0.08) * (reed(turns, hz, 900) + 0.5 * reed(1.007 * turns, hz, 1100));
}

type Partials = readonly (readonly [ratio: number, level: number, decayS: number])[];
/** Hum, prime, tierce, quint, nominal and upper partials of a cast bell. */
const BELL: Partials = [
  [0.5, 0.35, 1.6],
  [1, 1, 1.1],
  [1.004, 0.5, 1.1],
  [1.19, 0.6, 0.8],
  [1.5, 0.35, 0.6],
  [2, 0.9, 0.5],
  [2.66, 0.4, 0.25],
  [3.01, 0.35, 0.18],
];
const BAR: Partials = [
  [1, 1, 0.5],
  [2, 0.25, 0.3],
  [2.76, 0.3, 0.12],
];

function strike(s: number, hz: number, partials: Partials) {
  if (s < 0) return 0;
  const ringing = partials.reduce(
    (all, [ratio, level, decayS]) => all + level * Math.exp(-s / decayS) * Math.sin(TAU * ratio * hz * s),
    0,
  );
  return Math.min(1, s / 0.002) * ringing;
}

/** Rung rapidly in pairs, as at anchor in fog. */
const bell = (s: number) =>
  gate(s, 0, 3, 0.002) *
  Math.min(1, (3 - s) / 0.3) *
  [0, 0.28, 0.8, 1.08, 1.6, 1.88].reduce((all, atS) => all + strike(s - atS, 1180, BELL), 0);

/** "Ah-oo-gah": a motor winds a toothed wheel up against a diaphragm, then runs down. */
function klaxon(s: number) {
  const [lowHz, riseHz, windUpS] = [170, 190, 0.16];
  const hz = lowHz + riseHz * (1 - Math.exp(-s / windUpS));
  const turns =
    (lowHz + riseHz) * s - riseHz * windUpS * (1 - Math.exp(-s / windUpS)) - 260 * Math.max(0, s - 0.85) ** 2;
  const teeth = sum(20, (n) =>
    n * hz < 4500 ? resonance(n * hz, 1500, 1.2) * Math.sin(TAU * n * turns + 0.5 * n * n) : 0,
  );
  return gate(s, 0, 1.15, 0.04) * teeth * (1 + 0.3 * Math.sin((TAU * turns) / 6));
}

const beep = (s: number, hz: number, fromS: number, lastsS: number) =>
  gate(s, fromS, fromS + lastsS, 0.01) * Math.sin(TAU * hz * s);

export const VOICES: Record<Sound, Voice> = {
  foghorn: { cycleS: 3, drive: 2.5, at: foghorn },
  bell: { cycleS: 3, drive: 3, at: bell },
  klaxon: { cycleS: 1.4, drive: 2.5, at: klaxon },
  warble: {
    cycleS: 2,
    drive: 1.5,
    at: (s) => sum(6, (n) => beep(s, n % 2 ? 1250 : 940, 0.25 * (n - 1), 0.25)),
  },
  pips: { cycleS: 1.5, drive: 1.5, at: (s) => sum(3, (n) => beep(s, 880 * 1.26 ** n, 0.3 * (n - 1), 0.22)) },
  chime: {
    cycleS: 2,
    drive: 2.5,
    at: (s) =>
      Math.min(1, (2 - s) / 0.2) *
      [1319, 1047, 784].reduce((all, hz, i) => all + strike(s - 0.4 * i, hz, BAR), 0),
  },
};
