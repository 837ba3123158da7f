import { t } from '../../i18n';
import type { Boat } from '../../lib/boat/boat';
import { degreesAndMinutes } from '../../lib/geo/notation';
import type { LatLon } from '../../lib/geo/sphere';
import type { Incident } from '../../lib/mob/incident';
import { inThrees, spellOut, utcClock } from '../../lib/mob/radio';

/** Two decimals of a minute are 18 m, and quick to say. */
function spokenAngle(point: LatLon, axis: keyof LatLon) {
  const { degrees, minutes, side } = degreesAndMinutes(point[axis], axis, 2);
  const [whole = '', fraction = ''] = minutes.split('.');
  return t('mob.mayday.angle', { degrees, whole, fraction, side: t(`mob.mayday.side.${side}`) });
}

function positionLine({ mark }: Incident) {
  if (!mark) return t('mob.mayday.blank.position');
  return t('mob.mayday.position', {
    lat: spokenAngle(mark, 'lat'),
    lon: spokenAngle(mark, 'lon'),
    time: utcClock(mark.t).replace(':', ''),
  });
}

function personsLine(aboard: number | undefined) {
  if (!aboard) return t('mob.mayday.blank.persons');
  return aboard === 1 ? t('mob.mayday.alone') : t('mob.mayday.remaining', { count: aboard - 1, aboard });
}

/** The call and then the message, in the order of the ITU Radio Regulations, as paragraphs of lines. */
export function maydayScript(incident: Incident, boat: Boat | null): string[][] {
  const name = boat?.name || t('mob.mayday.blank.name');
  const identity = [
    t('mob.mayday.callSign', { callSign: spellOut(boat?.callSign ?? '') || t('mob.mayday.blank.callSign') }),
    t('mob.mayday.mmsi', { mmsi: inThrees(boat?.mmsi ?? '') || t('mob.mayday.blank.mmsi') }),
  ];
  return [
    [t('mob.mayday.call'), t('mob.mayday.thisIs', { name }), ...identity],
    [t('mob.mayday.message', { name }), ...identity],
    [positionLine(incident)],
    [t('mob.mayday.nature'), t('mob.mayday.help'), personsLine(boat?.personsAboard)],
    [t('mob.mayday.over')],
  ];
}
