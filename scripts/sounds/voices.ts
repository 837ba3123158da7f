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
/** Hum, prime with its beat, tierce, quint, nominal, and the upper partials that make the clang. */
const BELL: Partials = [
  [0.5, 0.25, 0.9],
  [1, 1, 0.42],
  [1.004, 0.25, 0.42],
  [1.19, 0.45, 0.3],
  [1.5, 0.2, 0.2],
  [2, 0.8, 0.2],
  [2.66, 0.55, 0.09],
  [3.01, 0.45, 0.06],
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

/** Each blow stops the one before: left ringing, the two would cancel by chance, and the blows run together. */
const peal = (s: number, cycleS: number, blows: [atS: number, hz: number][], partials: Partials) =>
  blows.reduce(
    (all, [atS, hz], i) =>
      all +
      gate(s, -1, blows[i + 1]?.[0] ?? cycleS - 0.05, blows[i + 1] ? 0.006 : 0.15) *
        strike(s - atS, hz, partials),
    0,
  );

/** Struck in pairs, as the hours are aboard. */
const bell = (s: number) =>
  peal(
    s,
    3,
    [0, 0.28, 0.76, 1.04, 1.52, 1.8, 2.28, 2.56].map((atS) => [atS, 1180]),
    BELL,
  );

/** Three falling notes on metal bars. */
const chime = (s: number) =>
  peal(
    s,
    2,
    [
      [0, 1319],
      [0.4, 1047],
      [0.8, 784],
    ],
    BAR,
  );

/** "Ah-oo-gah": a motor winds a toothed wheel up against a diaphragm, then runs down. */
function klaxon(s: number) {
  if (s < 0) return 0;
  const [lowHz, riseHz, windUpS] = [170, 190, 0.16];
  const hz = lowHz + riseHz * (1 - Math.exp(-s / windUpS));
  const turns =
    (lowHz + riseHz) * s - riseHz * windUpS * (1 - Math.exp(-s / windUpS)) - 260 * Math.max(0, s - 0.85) ** 2;
  const teeth = sum(24, (n) => resonance(n * hz, 1500, 1.1) * Math.sin(TAU * n * turns + 0.5 * n * n));
  return gate(s, 0, 1.15, 0.04) * teeth * (1 + 0.3 * Math.sin((TAU * turns) / 6));
}

const beep = (s: number, hz: number, fromS: number, lastsS: number) =>
  gate(s, fromS, fromS + lastsS, 0.01) * Math.sin(TAU * hz * s);

export const VOICES: Record<Sound, Voice> = {
  foghorn: { cycleS: 3, drive: 2.5, at: foghorn },
  bell: { cycleS: 3, drive: 3.2, at: bell },
  klaxon: { cycleS: 1.4, drive: 2.5, at: klaxon },
  warble: {
    cycleS: 2,
    drive: 1.5,
    at: (s) => sum(6, (n) => beep(s, n % 2 ? 1250 : 940, 0.25 * (n - 1), 0.25)),
  },
  pips: { cycleS: 1.5, drive: 1.5, at: (s) => sum(3, (n) => beep(s, 880 * 1.26 ** n, 0.3 * (n - 1), 0.22)) },
  chime: { cycleS: 2, drive: 2, at: chime },
};
