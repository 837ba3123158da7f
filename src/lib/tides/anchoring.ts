import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import type { Tackle } from '../anchor/ground';
import { NAUTICAL_MILE_M } from '../units/measures';
import { HOUR_MS } from '../units/time';
import { waterAt } from './height';
import type { Harmonics } from './port';
import { stretchOf, type Level, type Turn } from './turns';

/** Further off, a port says little about the tide here. */
export const NEAR_PORT_M = 20 * NAUTICAL_MILE_M;
export const GOOD_SCOPE = 5;
const POOR_SCOPE = 3;
const OUTLOOK_MS = 12 * HOUR_MS;

/** A turn of the tide, or either end of the outlook. */
export type Moment = Level & { kind: Turn['kind'] | 'now' | 'end' };
export type Outlook = { highest: Moment; lowest: Moment };

/** The most and the least water of the coming 12 hours. Neither need be a turn: the next may be smaller, or later. */
export function outlookAt(port: Harmonics, now: number): Outlook {
  const end = now + OUTLOOK_MS;
  const { heightM } = waterAt(port);
  const moments: Moment[] = [
    ...stretchOf(port, now, end).turns.filter(({ t }) => t >= now && t <= end),
    { kind: 'now', t: now, heightM: heightM(now) },
    { kind: 'end', t: end, heightM: heightM(end) },
  ];
  return { highest: maxBy(moments, 'heightM')!, lowest: minBy(moments, 'heightM')! };
}

/** Down to a tenth, so that 2.96 never reads as 3.0. The nudge keeps 0.3 × 10 from falling to 2. */
const tenthsDown = (value: number) => Math.floor(value * 10 + 1e-6) / 10;

/** What the outlook means for a boat that sounded `depthM` with the tide at `tideThenM`. */
export function adviceFor(
  { highest, lowest }: Outlook,
  { rodeM, depthM, bowHeightM }: Pick<Tackle, 'rodeM' | 'depthM' | 'bowHeightM'>,
  tideThenM: number,
  draughtM: number | null,
) {
  const depthAtM = ({ heightM }: Level) => depthM + heightM - tideThenM;
  const bowToBottomM = Math.max(0, depthAtM(highest)) + bowHeightM;
  const scope = tenthsDown(rodeM / bowToBottomM);
  const spareM = depthAtM(lowest) - (draughtM ?? 0);
  return {
    scope,
    poorScope: scope < POOR_SCOPE,
    goodRodeM: GOOD_SCOPE * bowToBottomM,
    /** Under the keel at the least water; with no draught, the whole depth. */
    spareM,
    aground: spareM <= 0,
  };
}
