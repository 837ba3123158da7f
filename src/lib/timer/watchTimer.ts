import type { Alarm } from '../alarms/board';
import { MINUTE_MS } from '../units/time';

export const PRESETS_MIN = [10, 15, 20, 30] as const;
export type PresetMin = (typeof PRESETS_MIN)[number];

/** What the alarm board cannot say. A running timer is simply an alarm that is due at `endsAt`. */
export type TimerDial = { presetMin: PresetMin; pausedLeftMs: number | null };
export const FRESH_DIAL: TimerDial = { presetMin: 10, pausedLeftMs: null };

export type WatchTimer = {
  presetMin: PresetMin;
  state: 'idle' | 'running' | 'paused' | 'alarming';
  endsAt: number | null;
  leftMs: number;
};

export function timerAt(dial: TimerDial, alarm: Alarm | undefined, now: number): WatchTimer {
  const { presetMin, pausedLeftMs } = dial;
  if (alarm) {
    const leftMs = alarm.ringing ? 0 : Math.max(0, alarm.dueT - Math.max(now, alarm.setT));
    return { presetMin, state: leftMs ? 'running' : 'alarming', endsAt: alarm.dueT, leftMs };
  }
  const state = pausedLeftMs === null ? 'idle' : 'paused';
  return { presetMin, state, endsAt: null, leftMs: pausedLeftMs ?? presetMin * MINUTE_MS };
}
