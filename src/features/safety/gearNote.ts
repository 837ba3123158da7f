import { t } from '../../i18n';
import type { SafetyItem } from '../../lib/safety/checklist';
import { GRADES, type GearId, type Zone } from '../../lib/safety/standardGear';

/** What the rules ask of this item in the zone being sailed. */
export function gearNote({ id, custom }: SafetyItem, zone: Zone) {
  if (custom) return t('safety.own');
  const { level, raft } = GRADES[zone];
  return t(`safety.gear.${id as GearId}.note`, { level, raft: t(`safety.raftGrade.${raft}`) });
}
