import astronomy from '../../../assets/tides/astronomy.json';
import { RAD } from '../geo/sphere';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units/time';
import type { Harmonics } from './port';

/** An angle that grows evenly: degrees at the epoch, and degrees an hour. */
export type Angle = [atEpochDeg: number, speedDegH: number];
/** One term of f·e^(iu) = Σ size·e^(i(node·N + perigee·p)), for the Moon's node N and perigee p. */
export type NodalTerm = [size: number, node: number, perigee: number];
export type Astronomy = {
  epoch: number;
  node: Angle;
  perigee: Angle;
  constituents: Record<string, { argument: Angle; nodal: NodalTerm[] }>;
};

const { epoch, node, perigee, constituents } = astronomy as unknown as Astronomy;

export const SAMPLE_MS = 10 * MINUTE_MS;

/** ampM·cos(phase + speed·ms), in radians, with ms counted from the start of a UTC day. */
type Wave = { ampM: number; phase: number; speed: number };

const radiansAt = (angle: Angle, t: number) => (angle[0] + (angle[1] * (t - epoch)) / HOUR_MS) * RAD;

/** Nodal corrections take 18.6 years to go round, so those of noon serve the whole day. */
function wavesOn(port: Harmonics, midnight: number): Wave[] {
  const noon = midnight + DAY_MS / 2;
  const [N, p] = [radiansAt(node, noon), radiansAt(perigee, noon)];
  return port.constituents.map(({ name, ampM, phaseDeg }) => {
    const { argument, nodal } = constituents[name]!;
    let fCosU = 0;
    let fSinU = 0;
    for (let i = 0; i < nodal.length; i++) {
      const term = nodal[i]!;
      const angle = term[1] * N + term[2] * p;
      fCosU += term[0] * Math.cos(angle);
      fSinU += term[0] * Math.sin(angle);
    }
    return {
      ampM: ampM * Math.hypot(fCosU, fSinU),
      phase: radiansAt(argument, midnight) + Math.atan2(fSinU, fCosU) - phaseDeg * RAD,
      speed: (argument[1] * RAD) / HOUR_MS,
    };
  });
}

const midnightBefore = (t: number) => Math.floor(t / DAY_MS) * DAY_MS;

/** h(t) = datum + Σ f·A·cos(ωt + V₀ + u − g), for one port. */
export function waterAt(port: Harmonics) {
  const days = new Map<number, Wave[]>();
  function waves(midnight: number) {
    if (!days.has(midnight)) days.set(midnight, wavesOn(port, midnight));
    return days.get(midnight)!;
  }

  function heightM(t: number) {
    const midnight = midnightBefore(t);
    const ms = t - midnight;
    const today = waves(midnight);
    let sumM = port.datumM;
    for (let i = 0; i < today.length; i++) {
      const wave = today[i]!;
      sumM += wave.ampM * Math.cos(wave.phase + wave.speed * ms);
    }
    return sumM;
  }

  /** The heights at `count` times, `SAMPLE_MS` apart from `from`, which is a multiple of it. */
  function sampleM(from: number, count: number) {
    const heights = new Array<number>(count).fill(port.datumM);
    for (let first = 0; first < count;) {
      const midnight = midnightBefore(from + first * SAMPLE_MS);
      const ms = from + first * SAMPLE_MS - midnight;
      const end = Math.min(count, first + (DAY_MS - ms) / SAMPLE_MS);
      for (const wave of waves(midnight)) addWave(heights, first, end, wave, ms);
      first = end;
    }
    return heights;
  }

  return { heightM, sampleM };
}

export type Water = ReturnType<typeof waterAt>;

/** cos(x + d) = 2·cos d·cos x − cos(x − d) spares a cosine at each step, which counts on a phone with no JIT. */
function addWave(heights: number[], first: number, end: number, { ampM, phase, speed }: Wave, ms: number) {
  const twiceCos = 2 * Math.cos(speed * SAMPLE_MS);
  let before = ampM * Math.cos(phase + speed * (ms - SAMPLE_MS));
  let here = ampM * Math.cos(phase + speed * ms);
  for (let i = first; i < end; i++) {
    heights[i]! += here;
    const after = twiceCos * here - before;
    before = here;
    here = after;
  }
}
