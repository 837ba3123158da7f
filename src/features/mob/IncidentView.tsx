import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLowWindow } from '../../hooks/useLowWindow';
import { t } from '../../i18n';
import type { Incident } from '../../lib/mob/incident';
import { putMobAway } from '../../services/mob/commands';
import { useMob } from '../../store/mob';
import { Bulkhead } from '../../ui/Bulkhead';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Page, Scroll } from '../../ui/Page';
import { RingingStrip } from '../alarms/RingingStrip';
import { BoatNow } from './BoatNow';
import { EndButtons } from './EndButtons';
import { MarkCard } from './MarkCard';
import { MaydayCard } from './MaydayCard';
import { SteerBack } from './SteerBack';

/** From this width the compass and the call stand side by side. */
const BOTH_DP = 700;

export function IncidentView({ incident }: { incident: Incident }) {
  const unsaved = useMob((state) => state.unsaved);
  const low = useLowWindow();
  const both = useWindowDimensions().width >= BOTH_DP && !low;
  const [callOpen, setCallOpen] = useState(false);
  const callOnly = callOpen && !both;
  const call = !both && (
    <Button
      grow={low}
      look="danger"
      icon="campaign"
      label={t('mob.mayday.open')}
      onPress={() => setCallOpen(true)}
    />
  );
  const footer = callOnly ? (
    <Button icon="explore" label={t('mob.mayday.close')} onPress={() => setCallOpen(false)} />
  ) : (
    <>
      {!low && call}
      <EndButtons>{low && call}</EndButtons>
    </>
  );
  const withoutCompass = (retry: () => void) => (
    <>
      <Notice tone="caution" text={t('mob.crashed')} action={{ label: t('common.retry'), onPress: retry }} />
      <MarkCard incident={incident} />
    </>
  );
  return (
    <Page
      bare
      title={t('mob.title')}
      tools={<IconButton icon="expand-more" label={t('mob.putAway')} onPress={putMobAway} />}
      footer={
        <>
          <RingingStrip />
          {footer}
        </>
      }
    >
      <View style={styles.panes}>
        {!callOnly && (
          <View style={styles.pane}>
            <Scroll>
              <Bulkhead fallback={withoutCompass}>
                <SteerBack incident={incident} />
              </Bulkhead>
              {unsaved && <Notice tone="caution" text={t('mob.unsaved')} />}
            </Scroll>
          </View>
        )}
        {(callOpen || both) && (
          <View style={styles.pane}>
            <Scroll>
              <MaydayCard incident={incident} />
              <BoatNow incident={incident} />
            </Scroll>
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
