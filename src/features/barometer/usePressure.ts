import { useNow } from '../../hooks/useNow';
import { changeAt, warningAt } from '../../lib/barometer/outlook';
import { isRecent } from '../../lib/barometer/reading';
import { MINUTE_MS } from '../../lib/units/time';
import { usePressureOutlook } from '../../store/barometer';
import { useUnits } from '../../store/settings';

/** The outlook as it stands now, with what has grown too old left out. */
export function usePressure() {
  const outlook = usePressureOutlook();
  const { latest } = outlook;
  const minute = useNow(MINUTE_MS);
  // A reading can arrive between one minute and the next.
  const now = latest && isRecent(latest, minute) ? Math.max(minute, latest.t) : minute;
  return {
    now,
    latest,
    old: !!latest && !isRecent(latest, now),
    changeHpa: changeAt(outlook, now),
    warning: warningAt(outlook, now),
    unit: useUnits().pressure,
  };
}
