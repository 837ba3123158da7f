import { dayOf } from '../../lib/calendar/day';
import type { Passage, PassagePlan } from '../../lib/logbook/passage';
import { writePassage } from '../db/logbook';
import { newId } from '../newId';

const OPEN = { status: 'open', closedAt: null, closedOn: null } as const;

/** Gives the new passage's id. */
export async function startPassage(plan: PassagePlan) {
  const [id, now] = [newId(), Date.now()];
  await writePassage({ ...plan, ...OPEN, id, startedAt: now, startedOn: dayOf(now) });
  return id;
}

export function closePassage(passage: Passage) {
  const now = Date.now();
  return writePassage({ ...passage, status: 'closed', closedAt: now, closedOn: dayOf(now) });
}

export const reopenPassage = (passage: Passage) => writePassage({ ...passage, ...OPEN });
