import { t } from '../../i18n';
import { writeSpan } from '../../i18n/write';
import { readingsOf } from '../../lib/logbook/entry';
import { markTiming, type Incident } from '../../lib/mob/incident';
import { write } from '../db/connection';
import { putInOpenPassage } from '../db/logbook';
import { putIncident } from '../db/mob';
import { mobState } from './state';

/** What storage has yet to take, by incident. `logNote` also makes it a logbook entry. */
const waiting = new Map<string, { incident: Incident; logNote?: string }>();

export const isWaiting = (id: string) => waiting.has(id);

async function saveWaiting(): Promise<boolean> {
  const batch = [...waiting.values()];
  if (!batch.length) return true;
  try {
    await write(['mob', 'logbook'], async (sql) => {
      for (const { incident, logNote } of batch) {
        await putIncident(sql, incident);
        const { mark, endedAt: _, ...shared } = incident;
        if (logNote)
          await putInOpenPassage(sql, { ...shared, ...readingsOf(mark), kind: 'mob', note: logNote });
      }
    });
  } catch {
    mobState.setState({ unsaved: true });
    return false;
  }
  for (const saved of batch) if (waiting.get(saved.incident.id) === saved) waiting.delete(saved.incident.id);
  mobState.setState({ unsaved: false });
  return true;
}

let lastSave = Promise.resolve(true);

/** Never fails: it gives whether all is saved, and keeps the rest for the next try. */
export function record(incident: Incident, logNote?: string) {
  waiting.set(incident.id, { incident, logNote });
  return (lastSave = saveWaiting());
}

/** One try at a time, so that tries do not pile up behind storage that hangs. */
export async function retrySaving() {
  const awaited = lastSave;
  if (!(await awaited) && lastSave === awaited) await (lastSave = saveWaiting());
}

/** How the marked position relates to the tap, in a sentence. Empty when it is the position at the tap. */
export function markCaveat({ mark, t: tapT }: Incident): string {
  if (!mark) return t('mob.mark.none');
  const timing = markTiming(mark, tapT);
  return timing === 'atTap' ? '' : t(`mob.mark.${timing}`, { span: writeSpan(Math.abs(mark.t - tapT)) });
}

export const recordInLog = (incident: Incident, endedAt: number, outcome: string) =>
  record({ ...incident, endedAt }, `${outcome} ${markCaveat(incident)}`.trim());
