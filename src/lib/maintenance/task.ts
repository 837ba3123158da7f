import isEqual from 'lodash/isEqual';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { dayAfter, dayOf, noonOf, type Day } from '../calendar/day';
import type { Receipt } from './receipt';

export const TASK_CATEGORIES = ['engine', 'rigging', 'hull', 'electrical', 'safety'] as const;

/** What the skipper types. `givenOn` and `givenHours` say when it was last done before any service record. */
export type TaskTerms = {
  id: string;
  category: (typeof TASK_CATEGORIES)[number];
  title: string;
  intervalDays: number | null;
  intervalHours: number | null;
  givenOn: Day | null;
  givenHours: number | null;
};
type LastDone = { lastDoneOn: Day | null; lastDoneHours: number | null };
export type MaintenanceTask = TaskTerms & LastDone;

export type Work = { doneOn: Day; engineHours: number | null };
export type ServiceRecord = Work & {
  id: string;
  taskId: string;
  cost: number | null;
  notes: string | null;
  attachments: Receipt[];
};

export type EngineMeter = { hours: number; updatedAt: number };

const readingIn = ({ doneOn, engineHours }: Work): EngineMeter | null =>
  engineHours === null ? null : { hours: engineHours, updatedAt: noonOf(doneOn).getTime() };

/** A record's hours are a reading of the meter too, unless the meter has been read since. */
export function meterAfter(meter: EngineMeter | null, work: Work) {
  const reading = readingIn(work);
  if (!meter || !reading) return reading ?? meter;
  return reading.hours > meter.hours && work.doneOn >= dayOf(meter.updatedAt) ? reading : meter;
}

export const meterCameFrom = (meter: EngineMeter | null, work: Work) => isEqual(meter, readingIn(work));

/**
 * Worked out afresh from all the records, so that their order of entry does not matter and a wrong one can be undone.
 * The hours are the latest that were noted, not the highest, since a meter can be replaced.
 */
export function lastDone(
  { givenOn, givenHours }: Pick<TaskTerms, 'givenOn' | 'givenHours'>,
  records: readonly Work[],
): LastDone {
  const since = sortBy(
    records.filter(({ doneOn }) => !givenOn || doneOn >= givenOn),
    ['doneOn', 'engineHours'],
  );
  // Hours given with no date are placed among the records by the meter alone.
  const floorHours = givenOn ? 0 : (givenHours ?? 0);
  const metered = since.filter(({ engineHours }) => engineHours !== null && engineHours >= floorHours);
  return {
    lastDoneOn: since.at(-1)?.doneOn ?? givenOn,
    lastDoneHours: metered.at(-1)?.engineHours ?? givenHours,
  };
}

/** `neverDone` counts as due. The last four name what is missing before anyone can say that it is not due. */
type Standing = 'due' | 'neverDone' | 'inHand' | 'noDate' | 'noHours' | 'noMeter' | 'meterBehind';
export type Outlook = { standing: Standing; dueOn: Day | null; dueHours: number | null };

/** Due at its day or at its hour, whichever comes first. */
export function outlookOf(task: MaintenanceTask, today: Day, meterHours: number | null): Outlook {
  const { intervalDays, intervalHours, lastDoneOn, lastDoneHours } = task;
  const dueOn = intervalDays && lastDoneOn ? dayAfter(lastDoneOn, intervalDays) : null;
  // Rounded, or 100.2 + 200.1 would not be reached at 300.3.
  const dueHours = intervalHours && lastDoneHours !== null ? round(lastDoneHours + intervalHours, 6) : null;

  function standing(): Standing {
    if (lastDoneOn === null && lastDoneHours === null) return 'neverDone';
    if (dueOn !== null && today >= dueOn) return 'due';
    if (dueHours !== null && meterHours !== null && meterHours >= dueHours) return 'due';
    if (intervalDays && !lastDoneOn) return 'noDate';
    if (!intervalHours) return 'inHand';
    if (lastDoneHours === null) return 'noHours';
    if (meterHours === null) return 'noMeter';
    return meterHours < lastDoneHours ? 'meterBehind' : 'inHand';
  }
  return { standing: standing(), dueOn, dueHours };
}

export const isDue = ({ standing }: Outlook) => standing === 'due' || standing === 'neverDone';
