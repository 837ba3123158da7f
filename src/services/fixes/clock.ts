import { byPhoneClock, CLOCKS_AGREE, learnOffset } from '../../lib/fix/clockOffset';
import { isFix, type Report } from '../../lib/fix/fix';
import { getSpare, putSpare } from '../spareState';

const STATE_NAME = 'clockOffset';

let known = CLOCKS_AGREE;

export async function restoreClockOffset() {
  const offsetMs = await getSpare<number>(STATE_NAME);
  if (offsetMs) known = { ...known, offsetMs };
}

/** Dates reports by the phone's clock, which every deadline goes by. */
export function redate(reports: Report[], direct: boolean, now: number) {
  const newest = direct && reports.findLast(isFix);
  if (newest) {
    const { offsetMs } = known;
    known = learnOffset(known, newest.t, now);
    if (known.offsetMs !== offsetMs) void putSpare(STATE_NAME, known.offsetMs);
  }
  return byPhoneClock(reports, known.offsetMs, now);
}
