import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { writeLength } from '../../i18n/write';
import { anchorOf } from '../../lib/anchor/ground';
import { statusOf, type WatchStatus } from '../../lib/anchor/status';
import { FIX_INTERVAL_MS, isFresh } from '../../lib/fix/fix';
import { bearingTo, metresBetween } from '../../lib/geo/sphere';
import { useAnchor } from '../../store/anchor';
import { useOwnPosition } from '../../store/position';
import { useSettings, useUnits } from '../../store/settings';
import type { Tone } from '../../theme/palettes';

const TONES: Record<WatchStatus | 'marked' | 'off', Tone> = {
  holding: 'good',
  waiting: 'caution',
  gpsWeak: 'caution',
  outside: 'caution',
  creep: 'caution',
  marked: 'caution',
  gpsLost: 'danger',
  inSector: 'danger',
  dragging: 'danger',
  off: 'accent',
};

/** The watch in words and figures. `lying` is null unless a fresh, usable fix says where she is. */
export function useWatchStatus() {
  const { session, watch, fix, usableFix } = useAnchor();
  const taskDelivers = useOwnPosition((position) => position.taskFixT !== null);
  const earlyWarning = useSettings((settings) => settings.earlyWarning);
  const unit = useUnits().length;
  const now = useNow(FIX_INTERVAL_MS);
  const proven = taskDelivers || !!session?.practice;
  const status = watch ? statusOf({ watch, fix, proven, earlyWarning }, now) : session ? 'marked' : 'off';
  const lying =
    session && watch && usableFix && isFresh(usableFix, now)
      ? {
          fix: usableFix,
          distanceM: metresBetween(usableFix, anchorOf(session)),
          toAnchorDeg: bearingTo(usableFix, anchorOf(session)),
        }
      : null;
  return {
    status,
    tone: TONES[status],
    words: t(`anchor.status.${status}`),
    lying,
    lyingWords:
      lying &&
      t('anchor.summary.lying', {
        distance: writeLength(lying.distanceM, unit),
        radius: writeLength(session?.radiusM, unit),
      }),
    now,
  };
}
