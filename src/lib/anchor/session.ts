import type { AlarmSound } from '../alarms/sounds';
import type { Ground } from './ground';

/** One stay at anchor. In `setting` the anchor is marked but the numbers are not yet confirmed. */
export type AnchorSession = Ground & {
  id: string;
  droppedAt: number;
  armedAt: number | null;
  endedAt: number | null;
  state: 'setting' | 'watching' | 'alarming' | 'ended';
  radiusM: number;
  alarmSound: AlarmSound;
  /** When the skipper typed the depth; null while it is only a prefill. */
  soundedAt: number | null;
  furthestM: number;
  note: string;
  /** The session that "Re-anchor" ended to begin this one. */
  previousId: string | null;
  practice: boolean;
};

export type AnchorEvent = { t: number } &
  /** `jump`: the fix that rang lay where no boat could have got to. */
  (
    | { kind: 'drag' | 'sector' | 'creep'; jump?: boolean }
    /** Unwatched from `t`. */
    | { kind: 'gap'; untilT: number }
    | { kind: 'adjust'; before: Ground; after: Ground }
  );
