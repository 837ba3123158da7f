import round from 'lodash/round';
import { useEffect, useEffectEvent } from 'react';
import { useLivePosition } from '../../../hooks/useLivePosition';
import { t } from '../../../i18n';
import { anchorOf, markAt, USUAL_MARGIN_M, type Tackle } from '../../../lib/anchor/ground';
import { isFresh } from '../../../lib/fix/fix';
import { metresBetween, type LatLon } from '../../../lib/geo/sphere';
import { fromUnit, inUnit, type LengthUnit } from '../../../lib/units/measures';
import { askForTheNight } from '../../../services/anchor/askForTheNight';
import { armWatch, markAnchor } from '../../../services/anchor/commands';
import { anchorState, hasLapsed } from '../../../services/anchor/state';
import { useAnchor } from '../../../store/anchor';
import { useBoat } from '../../../store/boat';
import { useSettings, useUnits } from '../../../store/settings';
import { toast } from '../../../ui/toast';
import { useAnchorTide, useTidePrefill } from '../../tides/useAnchorTide';
import { useTrail } from '../useTrail';
import { questionPlan } from './questionPlan';
import { useTackleForm, type TypedTackle } from './tackleForm';

/** The usual margin is rounded up in the skipper's unit: 50 ft, and not 49.21. */
const blankIn = (unit: LengthUnit): TypedTackle => ({
  rodeM: null,
  depthM: null,
  bowHeightM: null,
  lengthM: null,
  marginM: fromUnit(Math.ceil(inUnit(USUAL_MARGIN_M, unit)), unit),
});
/** What a mark holds until the numbers are given. It is never shown, and never watched. */
const NO_TACKLE: Tackle = { rodeM: 0, depthM: 0, bowHeightM: 0, lengthM: 0, marginM: 0 };

function usePrefilledForm() {
  const session = useAnchor((state) => state.session);
  const lastTackle = useSettings((settings) => settings.lastTackle);
  const profile = useBoat();
  const unit = useUnits().length;
  const given = session?.rodeM ? session : null;
  const { rodeM, depthM, marginM, ...typedHull } = given ?? lastTackle ?? blankIn(unit);
  const { bowHeightM, lengthM } = profile ?? typedHull;
  // After a lapsed watch she may lie elsewhere, so its sounding gives no tide advice.
  const soundedAt = given && !hasLapsed(given) ? given.soundedAt : null;
  const form = useTackleForm({ rodeM, depthM, bowHeightM, lengthM, marginM }, soundedAt);

  const prefill = useTidePrefill();
  const tideOnly = form.soundedAt === null ? prefill : null;
  const tideM = tideOnly && round(tideOnly.heightM, 1);
  const set = useEffectEvent((name: keyof Tackle, value: number | null) => form.set(name, value));
  useEffect(() => {
    if (tideM !== null) set('depthM', tideM > 0 ? tideM : null);
  }, [tideM]);
  useEffect(() => {
    if (!profile) return;
    set('bowHeightM', profile.bowHeightM);
    set('lengthM', profile.lengthM);
  }, [profile]);
  return { form, tideOnly, hasProfile: !!profile };
}

/** A practice watch that is re-anchored goes on with its simulated boat. */
function useBoatAtSetup() {
  const { fix, latest, now } = useLivePosition();
  const { session, fix: practiceFix } = useAnchor();
  if (!session?.practice) return { fix, latest, now };
  return { fix: practiceFix && isFresh(practiceFix, now) ? practiceFix : null, latest: practiceFix, now };
}

export function useSetup(onArmed: (sessionId: string) => void) {
  const { form, tideOnly, hasProfile } = usePrefilledForm();
  const { fix, latest, now } = useBoatAtSetup();
  const session = useAnchor((state) => state.session);
  const { trail, previous } = useTrail();
  // After "Re-anchor" the session still holds the old mark, until the new drop.
  const awaitingDrop =
    !session ||
    hasLapsed(session) ||
    (!!session.previousId &&
      (!previous || metresBetween(anchorOf(previous.session), anchorOf(session)) === 0));
  const mark = awaitingDrop ? null : anchorOf(session);
  const anchor = mark ?? fix ?? latest;
  const tide = useAnchorTide(anchor, form.tackle, form.soundedAt);

  const planAt = (at: LatLon, tackle: Tackle) => ({ ...tackle, ...markAt(at), soundedAt: form.soundedAt });
  const place = (at: LatLon) => markAnchor(planAt(at, form.tackle ?? NO_TACKLE));
  const armAt = (at: LatLon) =>
    form.submit(async (tackle: Tackle) => {
      const plan = planAt(at, tackle);
      if (!(await questionPlan(plan, fix, tide))) return;
      const arming = armWatch(plan);
      const armed = anchorState.getState().session;
      if (!armed || armed.practice) return;
      onArmed(armed.id);
      await arming;
      // Only now, so that a prompt left unanswered never leaves her unwatched.
      void askForTheNight();
    })();

  /** The drop is marked first, whatever is wrong with the numbers: that moment does not come again. */
  async function dropHere(thenArm: boolean) {
    if (!fix) return toast(t('anchor.setup.noFix'), { tone: 'caution' });
    await Promise.all([place(fix), thenArm && armAt(fix)]);
  }

  return {
    form,
    tideOnly,
    hasProfile,
    tide,
    fix,
    latest,
    now,
    session,
    trail,
    previous,
    mark,
    anchor,
    place,
    armAt,
    dropHere,
  };
}

export type Setup = ReturnType<typeof useSetup>;
