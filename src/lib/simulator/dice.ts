import { FIX_INTERVAL_MS } from '../fix/fix';
import type { Offset } from '../geo/sphere';
import { HOUR_MS, SECOND_MS } from '../units/time';

/** The simulator moves in steps of one fix, and its times are seconds since the watch began. */
export const STEP_S = FIX_INTERVAL_MS / SECOND_MS;

export type Dice = ReturnType<typeof createDice>;

/** Seeded chance: a Weyl sequence through the finaliser of MurmurHash3. */
export function createDice(seed: number) {
  const mix = (value: number) => {
    const once = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
    const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
    return (twice ^ (twice >>> 16)) >>> 0;
  };
  let count = mix(seed);
  const roll = () => mix((count = (count + 0x9e3779b9) | 0)) / 2 ** 32;
  const between = (low: number, high: number) => low + (high - low) * roll();
  const normal = (sd: number) => sd * Math.sqrt(-2 * Math.log(1 - roll())) * Math.cos(2 * Math.PI * roll());

  return {
    between,
    normal,
    scatter: (sd: number): Offset => ({ eastM: normal(sd), northM: normal(sd) }),
    /** For sizes and durations, where doubling is as likely as halving. */
    across: (low: number, high: number) => low * (high / low) ** roll(),
    oneIn: (odds: number) => roll() * odds < 1,
    /** Whether something that happens so often an hour happens in this step. */
    happens: (perHour: number) => roll() < (perHour * FIX_INTERVAL_MS) / HOUR_MS,
    /** A value that strays about zero and forgets in `memoryS`. Each call is one step later. */
    straying(sd: number, memoryS: number) {
      const kept = Math.exp(-STEP_S / memoryS);
      let value = normal(sd);
      return () => (value = kept * value + normal(sd * Math.sqrt(1 - kept ** 2)));
    },
  };
}
