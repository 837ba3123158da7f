import { MINUTE_MS } from '../units/time';
import type { Sound } from './sounds';

/** Most urgent first: the first that rings has the screen and the sound loop. */
export const ALARM_KINDS = [
  'drag',
  'sector',
  'creep',
  'cannotSave',
  'gpsLost',
  'battery',
  'unarmed',
  'timer',
  'rehearsal',
] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

export const SILENCE_MS = MINUTE_MS;
/** These ring on until someone answers, even if the boat swings back. */
export const LATCHING: readonly AlarmKind[] = ['drag', 'sector', 'creep'];

export type AlarmSpec = {
  kind: AlarmKind;
  sound: Sound;
  /** How long an answer quiets it; without this, an answer ends it. */
  quietMs?: number;
  /** Never stored, and never left with the OS to ring later. */
  practice?: boolean;
};

/** Whether its condition `holds` is kept apart from whether it is `ringing`, or waiting from `setT` until `dueT`. */
export type Alarm = AlarmSpec & { setT: number; dueT: number; holds: boolean; ringing: boolean };
export type Board = Partial<Record<AlarmKind, Alarm>>;

export const alarmDueAt = (spec: AlarmSpec, dueT: number, now: number): Alarm => ({
  ...spec,
  setT: now,
  dueT,
  holds: true,
  ringing: dueT <= now,
});

export function asOf(alarm: Alarm | undefined, now: number): Alarm | undefined {
  if (!alarm || alarm.ringing || now < alarm.dueT) return alarm;
  return alarm.holds ? { ...alarm, ringing: true } : undefined;
}

/** A quiet that was granted runs its full length, whatever the condition does meanwhile. */
export function withCondition(standing: Alarm | undefined, spec: AlarmSpec, holds: boolean, now: number) {
  const alarm = asOf(standing, now);
  if (!alarm) return holds ? alarmDueAt(spec, now, now) : undefined;
  if (alarm.holds === holds) return alarm;
  if (alarm.ringing && !LATCHING.includes(alarm.kind)) return undefined;
  return { ...alarm, holds, setT: now };
}

export function answered(alarm: Alarm | undefined, now: number): Alarm | undefined {
  if (!alarm?.ringing) return alarm;
  return alarm.quietMs ? { ...alarm, ringing: false, setT: now, dueT: now + alarm.quietMs } : undefined;
}

/** The clock was put back by `backMs`: a wait keeps its true length. */
export const withClockBack = (alarm: Alarm | undefined, backMs: number, now: number) =>
  alarm && !alarm.ringing ? { ...alarm, setT: now, dueT: alarm.dueT - backMs } : alarm;

export const alarmsOn = (board: Board) => ALARM_KINDS.flatMap((kind) => board[kind] ?? []);
export const ringingOn = (board: Board) => alarmsOn(board).filter((alarm) => alarm.ringing);

/** A real watch and a rehearsal need the volume up beforehand, since a dead app cannot raise it. */
export const needsVolume = (alarm: Alarm | undefined) =>
  !!alarm && (alarm.ringing || alarm.kind === 'rehearsal' || (alarm.kind === 'gpsLost' && !alarm.practice));
