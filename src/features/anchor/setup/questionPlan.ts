import { t } from '../../../i18n';
import { writeLength } from '../../../i18n/write';
import { anchorOf, inNoGoSector, swingRadiusM, type Ground } from '../../../lib/anchor/ground';
import { metresBetween, type LatLon } from '../../../lib/geo/sphere';
import { settings } from '../../../services/settings';
import { confirm } from '../../../ui/confirm';
import type { AnchorTide } from '../../tides/useAnchorTide';

const ask = (title: string, text: string) =>
  confirm({ title, text, yes: t('anchor.setup.anyway'), no: t('anchor.setup.goBack') });

/** Whether to go ahead: asks first about a boat that is already outside, a poor scope or a grounding. */
export async function questionPlan(ground: Ground, boat: LatLon | null, tide: AnchorTide | null = null) {
  const flagged = tide?.lines.filter((line) => line.flagged).map((line) => line.text) ?? [];
  if (flagged.length && !(await ask(t('anchor.setup.tideTitle'), flagged.join('\n')))) return false;
  if (!boat) return true;
  const write = (metres: number) => writeLength(metres, settings.getState().units.length);
  const [distanceM, radiusM] = [metresBetween(anchorOf(ground), boat), swingRadiusM(ground)];
  if (distanceM > radiusM) {
    return ask(
      t('anchor.setup.outsideTitle'),
      t('anchor.setup.outsideText', { distance: write(distanceM), radius: write(radiusM) }),
    );
  }
  return (
    !inNoGoSector(ground, boat, distanceM) ||
    ask(t('anchor.setup.inSectorTitle'), t('anchor.setup.inSectorText'))
  );
}
