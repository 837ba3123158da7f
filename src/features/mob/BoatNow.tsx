import { t } from '../../i18n';
import { writePosition } from '../../lib/geo/notation';
import type { Incident } from '../../lib/mob/incident';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useWayBack } from './useWayBack';

/** The boat's own position, kept apart from the one in the call. */
export function BoatNow({ incident }: { incident: Incident }) {
  const { boat, live } = useWayBack(incident);
  return (
    <Card>
      <Text kind="label">{t('mob.mayday.boatNow')}</Text>
      <Text kind="strong">{boat && live ? writePosition(boat) : t('common.unknown')}</Text>
    </Card>
  );
}
