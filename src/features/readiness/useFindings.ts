import { useEffect } from 'react';
import { useNow } from '../../hooks/useNow';
import { findingsOf, verdictOn } from '../../lib/alarms/readiness';
import { FIX_INTERVAL_MS } from '../../lib/fix/fix';
import { followPhone } from '../../services/alarms/survey';
import { useFailedRoutes, usePhoneSurvey } from '../../store/alarms';
import { useAnchor } from '../../store/anchor';
import { useFixSupply, useOwnPosition } from '../../store/position';

/** How ready the phone is, kept current while the caller is mounted. The gravest finding comes first. */
export function useFindings() {
  useEffect(() => followPhone(), []);
  const survey = usePhoneSurvey();
  const failedRoutes = useFailedRoutes();
  const unsaved = useAnchor((anchor) => anchor.unsaved);
  const { latest, latestUsable, taskFixT, misdated } = useOwnPosition();
  const taskSinceT = useFixSupply((supply) => supply.taskSinceT);
  const now = useNow(FIX_INTERVAL_MS);
  const taskT = taskSinceT && Math.max(taskSinceT, taskFixT ?? 0);
  // One weak fix among good ones says nothing about the place.
  const fix = latestUsable && now - latestUsable.t <= FIX_INTERVAL_MS ? latestUsable : latest;
  const circumstances = { ...survey, failedRoutes, unsaved, fix, misdated, taskT };
  const findings = findingsOf(circumstances, now);
  return {
    circumstances,
    findings,
    shortfalls: findings.filter((finding) => verdictOn(finding) === 'short'),
  };
}
