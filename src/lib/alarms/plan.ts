import range from 'lodash/range';
import { FIX_INTERVAL_MS } from '../fix/fix';
import { MINUTE_MS, SECOND_MS } from '../units/time';
import type { Alarm } from './board';

export type When = { kind: 'now' } | { kind: 'at'; t: number } | { kind: 'every'; seconds: number };
export type Ring = { id: string; when: When };

/** iOS repeats nothing faster. */
const SLOW_REPEAT_S = 60;
/** Every 30 s for 5 min, then every minute for 15: 25 of the 64 requests that iOS keeps. */
const TIMER_RINGS_MS = [
  ...range(0, 5 * MINUTE_MS, 30 * SECOND_MS),
  ...range(5 * MINUTE_MS, 20 * MINUTE_MS, MINUTE_MS),
];

/** The notifications that let the OS ring this alarm with the app asleep or dead. */
export function ringsFor(alarm: Alarm | undefined, ringingRepeatS: number): Ring[] {
  if (!alarm) return [];
  const ring = (name: string, when: When) => ({ id: `alarm.${alarm.kind}.${name}`, when });
  const repeat = (seconds: number) => ring('repeat', { kind: 'every', seconds });
  if (alarm.ringing)
    return [ring('now', { kind: 'now' }), ...(alarm.practice ? [] : [repeat(ringingRepeatS)])];
  if (!alarm.holds || alarm.practice) return [];

  const waitMs = alarm.dueT - alarm.setT;
  // A minute off, one repeating request does it all; that keeps the dead-man to one call a fix.
  const aMinuteOff = waitMs <= MINUTE_MS && waitMs > MINUTE_MS - FIX_INTERVAL_MS;
  if (aMinuteOff && alarm.kind !== 'timer') return [repeat(SLOW_REPEAT_S)];
  const afterMs = alarm.kind === 'timer' ? TIMER_RINGS_MS : [0];
  return [
    ...afterMs.map((ms, i) => ring(`at${i}`, { kind: 'at', t: alarm.dueT + ms })),
    repeat(Math.max(SLOW_REPEAT_S, Math.ceil(waitMs / SECOND_MS))),
  ];
}
