import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { t } from '../../i18n';
import type { Fix } from '../../lib/fix/fix';
import { incidentInHand, withFix } from '../../lib/mob/incident';
import { readOpenIncidents } from '../db/mob';
import type { Duty } from '../duty';
import { ownPosition } from '../fixes/pipeline';
import { isWaiting, record, recordInLog, retrySaving } from './record';
import { mobState } from './state';

let storedRead = false;

/** MOB may have been tapped before this runs. Then one incident goes on, and the logbook keeps the other. */
async function restore() {
  const stored = (await readOpenIncidents()).filter(({ id }) => !isWaiting(id));
  storedRead = true;
  const open = uniqBy(compact([mobState.getState().incident, ...stored]), 'id');
  const incident = incidentInHand(open);
  mobState.setState({ incident });
  for (const other of open) if (other !== incident) void recordInLog(other, Date.now(), t('mob.log.overlap'));
}

function improveMark(fix: Fix | null) {
  const { incident: before } = mobState.getState();
  if (!before || !fix) return;
  const incident = withFix(before, fix);
  if (incident === before) return;
  void record(incident);
  mobState.setState({ incident });
}

// Duties get no fixes until storage has been read, and an incident cannot wait for that.
ownPosition.subscribe(({ latest }) => improveMark(latest));

export const mobDuty: Duty = {
  restore,
  wantsFixes: () => !!mobState.getState().incident,
  async onFix(fix, source) {
    if (source !== 'practice') improveMark(fix);
    await retrySaving();
  },
  async onReturn() {
    await retrySaving();
    if (!storedRead) await restore();
  },
};
