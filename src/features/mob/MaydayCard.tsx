import compact from 'lodash/compact';
import { t } from '../../i18n';
import type { Incident } from '../../lib/mob/incident';
import { markCaveat } from '../../services/mob/record';
import { useBoat } from '../../store/boat';
import { Card, Hairline } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { maydayScript } from './maydayScript';

/** Nothing on it follows the boat, so it holds still while it is read. */
export function MaydayCard({ incident }: { incident: Incident }) {
  const boat = useBoat();
  const owner = compact([boat?.ownerName, boat?.ownerEmail]).join(' · ');
  const caveat = incident.mark && markCaveat(incident);
  return (
    <Card>
      <Stack gap="xs">
        <Text kind="label" ink="danger">
          {t('mob.mayday.dscTitle')}
        </Text>
        <Text>{t('mob.mayday.dsc')}</Text>
      </Stack>
      <Hairline />
      <Text kind="label" ink="danger">
        {t('mob.mayday.voiceTitle')}
      </Text>
      {maydayScript(incident, boat).map((lines, paragraph) => (
        <Stack key={paragraph} gap="xs">
          {lines.map((line) => (
            <Text key={line} kind="strong">
              {line}
            </Text>
          ))}
        </Stack>
      ))}
      <Hairline />
      {!!caveat && <Text ink="caution">{caveat}</Text>}
      <Text kind="hint">{t('mob.mayday.repeat')}</Text>
      {!(boat?.name && boat.callSign && boat.mmsi) && <Text kind="hint">{t('mob.mayday.incomplete')}</Text>}
      {!!owner && (
        <Stack gap="xs">
          <Text kind="label">{t('mob.mayday.owner')}</Text>
          <Text>{owner}</Text>
        </Stack>
      )}
    </Card>
  );
}
