import { useEffect } from 'react';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { t } from '../../i18n';
import { showPosition } from '../../services/fixes/supply';
import { putMobAway } from '../../services/mob/commands';
import { useMob } from '../../store/mob';
import { Bulkhead } from '../../ui/Bulkhead';
import { Button } from '../../ui/Button';
import { Cover } from '../../ui/Cover';
import { Page } from '../../ui/Page';
import { EndButtons } from './EndButtons';
import { IncidentView } from './IncidentView';
import { MarkCard } from './MarkCard';

export function MobLayer() {
  const { incident, putAway } = useMob();
  useScreenAwake('mob', !!incident);
  // The button is on every screen, so every screen needs a position ready for it.
  useEffect(() => showPosition(), []);
  if (!incident || putAway) return null;
  const lastResort = (retry: () => void) => (
    <Page title={t('mob.title')} footer={<EndButtons />}>
      <MarkCard incident={incident} />
      <Button label={t('common.retry')} onPress={retry} />
    </Page>
  );
  return (
    <Cover role="dialog" aria-label={t('mob.title')} onBack={putMobAway}>
      <Bulkhead fallback={lastResort}>
        <IncidentView incident={incident} />
      </Bulkhead>
    </Cover>
  );
}
