import { createStore } from 'zustand/vanilla';
import { SILENCE_MS, type AlarmSpec } from '../../lib/alarms/board';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import type { Watch } from '../../lib/anchor/watch';
import type { Fix } from '../../lib/fix/fix';
import { MINUTE_MS } from '../../lib/units/time';

export const REMINDER_MS = 10 * MINUTE_MS;
export const WATCH_STATE_NAME = 'anchorWatch';

export type AnchorState = {
  session: AnchorSession | null;
  /** Null until the session is armed. */
  watch: Watch | null;
  /** The last fix that the session took, weak or not, and the last usable one. Either may be old. */
  fix: Fix | null;
  usableFix: Fix | null;
  events: readonly AnchorEvent[];
  /** Storage is failing, and the watch goes on from memory. */
  unsaved: boolean;
};

export const NOT_ANCHORED: AnchorState = {
  session: null,
  watch: null,
  fix: null,
  usableFix: null,
  events: [],
  unsaved: false,
};

export const anchorState = createStore<AnchorState>(() => NOT_ANCHORED);

export const alarmsOf = ({ alarmSound, practice }: AnchorSession) =>
  ({
    drag: { kind: 'drag', sound: alarmSound, quietMs: SILENCE_MS, practice },
    sector: { kind: 'sector', sound: alarmSound, quietMs: SILENCE_MS, practice },
    creep: { kind: 'creep', sound: 'pips', practice },
    gpsLost: { kind: 'gpsLost', sound: 'warble', quietMs: SILENCE_MS, practice },
    unarmed: { kind: 'unarmed', sound: 'chime', quietMs: REMINDER_MS, practice },
  }) satisfies Record<string, AlarmSpec>;
