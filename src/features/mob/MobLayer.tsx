import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { t } from '../../i18n';
import type { Incident } from '../../lib/mob/incident';
import { showPosition } from '../../services/fixes/supply';
import { putMobAway } from '../../services/mob/commands';
import { useMob } from '../../store/mob';
import { usePalette } from '../../theme/theme';
import { Bulkhead } from '../../ui/Bulkhead';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { useBackButton } from '../../ui/useBackButton';
import { EndButtons } from './EndButtons';
import { IncidentView } from './IncidentView';
import { MarkCard } from './MarkCard';

function Cover({ incident }: { incident: Incident }) {
  const backgroundColor = usePalette().page;
  const paddingBottom = useSafeAreaInsets().bottom;
  useBackButton(putMobAway);
  useEffect(() => Keyboard.dismiss(), []);
  const lastResort = (retry: () => void) => (
    <Page title={t('mob.title')} footer={<EndButtons />}>
      <MarkCard incident={incident} />
      <Button label={t('common.retry')} onPress={retry} />
    </Page>
  );
  return (
    <View
      role="dialog"
      aria-label={t('mob.title')}
      style={[StyleSheet.absoluteFill, { backgroundColor, paddingBottom }]}
    >
      <Bulkhead fallback={lastResort}>
        <IncidentView incident={incident} />
      </Bulkhead>
    </View>
  );
}

export function MobLayer() {
  const { incident, putAway } = useMob();
  useScreenAwake('mob', !!incident);
  // The button is on every screen, so every screen needs a position ready for it.
  useEffect(() => showPosition(), []);
  return incident && !putAway ? <Cover incident={incident} /> : null;
}
