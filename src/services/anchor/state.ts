import { createStore } from 'zustand/vanilla';
import { SILENCE_MS, type AlarmSpec } from '../../lib/alarms/board';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import type { Watch } from '../../lib/anchor/watch';
import { LOST_MS, type Fix } from '../../lib/fix/fix';
import { MINUTE_MS } from '../../lib/units/time';

export const REMINDER_MS = 10 * MINUTE_MS;
export const WATCH_STATE_NAME = 'anchorWatch';
/** The alarms that only an armed watch may have. */
export const WATCH_ALARMS = ['drag', 'sector', 'creep', 'gpsLost', 'cannotSave', 'battery'] as const;

export type AnchorState = {
  session: AnchorSession | null;
  /** Null until the session is armed. */
  watch: Watch | null;
  /** The last fix that the session took, weak or not, and the last usable one. Either may be old. */
  fix: Fix | null;
  usableFix: Fix | null;
  /** When the watch last judged a fix that was usable and on time, or began. */
  watchedT: number | null;
  events: readonly AnchorEvent[];
  /** Storage is failing, and the watch goes on from memory. */
  unsaved: boolean;
};

export const NOT_ANCHORED: AnchorState = {
  session: null,
  watch: null,
  fix: null,
  usableFix: null,
  watchedT: null,
  events: [],
  unsaved: false,
};

export const anchorState = createStore<AnchorState>(() => NOT_ANCHORED);

/** A watch found long dead, or brought back by a backup: it is disarmed until the skipper resumes or ends it. */
export const hasLapsed = (session: AnchorSession | null) =>
  session?.state === 'setting' && session.armedAt !== null;

/** Armed, and not for practice. */
export const isRealWatch = ({ session, watch }: AnchorState) => !!watch && session?.practice === false;

/** The time that went unwatched before `untilT`, if it was long enough to count. */
export const gapUntil = ({ watchedT }: AnchorState, untilT: number): AnchorEvent[] =>
  watchedT !== null && untilT - watchedT > LOST_MS ? [{ kind: 'gap', t: watchedT, untilT }] : [];

export const alarmsOf = ({ alarmSound, practice }: AnchorSession) =>
  ({
    drag: { kind: 'drag', sound: alarmSound, quietMs: SILENCE_MS, practice },
    sector: { kind: 'sector', sound: alarmSound, quietMs: SILENCE_MS, practice },
    creep: { kind: 'creep', sound: 'pips', practice },
    gpsLost: { kind: 'gpsLost', sound: 'warble', quietMs: SILENCE_MS, practice },
    cannotSave: { kind: 'cannotSave', sound: 'chime', practice },
    unarmed: { kind: 'unarmed', sound: 'chime', quietMs: REMINDER_MS, practice },
  }) satisfies Record<string, AlarmSpec>;
