import { noonOf, type Day } from '../../lib/calendar/day';
import { freshFix, readingsOf, type LogEntry } from '../../lib/logbook/entry';
import { stampAt } from '../../lib/logbook/stamp';
import { recentPressureHpa } from '../barometer/recent';
import { ownPosition } from '../fixes/pipeline';
import { newId } from '../newId';

const blankEntry = (passageId: string, t: number): LogEntry => ({
  id: newId(),
  passageId,
  kind: 'note',
  ...stampAt(t),
  ...readingsOf(null),
  pressureHpa: null,
  note: null,
});

/** An unsaved entry with what the instruments say now. An old fix or pressure is left out. */
export function entryNow(passageId: string, kind: 'position' | 'note'): LogEntry {
  const now = Date.now();
  const fix = freshFix(ownPosition.getState(), now);
  return {
    ...blankEntry(passageId, now),
    ...readingsOf(fix),
    kind: fix ? kind : 'note',
    pressureHpa: recentPressureHpa(now),
  };
}

/** An unsaved entry for a day that was missed. */
export const entryOn = (passageId: string, day: Day) =>
  blankEntry(passageId, Math.min(noonOf(day).getTime(), Date.now()));
