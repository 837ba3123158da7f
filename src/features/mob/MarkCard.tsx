import { t } from '../../i18n';
import { writeLength } from '../../i18n/write';
import { writePosition } from '../../lib/geo/notation';
import type { Incident } from '../../lib/mob/incident';
import { utcClock } from '../../lib/mob/radio';
import { markCaveat } from '../../services/mob/record';
import { useUnits } from '../../store/settings';
import { SPACE } from '../../theme/sizes';
import { useCardSurface } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The locked time and position, and how far that position can be trusted. */
export function MarkCard({ incident }: { incident: Incident }) {
  const { length } = useUnits();
  const { mark } = incident;
  const caveat = mark ? markCaveat(incident) : t('mob.mark.awaited');
  return (
    <Stack gap="xs" style={[useCardSurface(), { padding: SPACE.md }]}>
      <Inline gap="xs">
        <Icon name="lock" ink="quiet" size={14} />
        <Text kind="label" style={{ flex: 1 }}>
          {t('mob.mark.title', { time: utcClock(incident.t) })}
        </Text>
        {mark && (
          <Text kind="hint">{t('mob.mark.accuracy', { accuracy: writeLength(mark.accuracyM, length) })}</Text>
        )}
      </Inline>
      {mark && (
        <Text kind="section" role="none">
          {writePosition(mark)}
        </Text>
      )}
      {!!caveat && <Text ink="caution">{caveat}</Text>}
    </Stack>
  );
}
