import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../../i18n';
import { lyingOffM } from '../../../lib/anchor/ground';
import { cancelMark } from '../../../services/anchor/history';
import { startPractice } from '../../../services/anchor/practice';
import { useFixSupply } from '../../../store/position';
import { Button, IconButton } from '../../../ui/Button';
import { ChartFrame } from '../../../ui/ChartFrame';
import { confirm } from '../../../ui/confirm';
import { Page } from '../../../ui/Page';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { LocationNotice } from '../../location/LocationNotice';
import { StatusLine } from '../StatusLine';
import { TideLines } from '../TideLines';
import { BearingSheet } from './BearingSheet';
import { SetupChart } from './SetupChart';
import { RadiusSum, TackleFields } from './TackleFields';
import { useSetup } from './useSetup';

/** The button takes the place of "Mark only", so a double tap would otherwise lose the drop for good. */
const confirmCancel = () =>
  confirm({
    title: t('anchor.setup.cancelTitle'),
    text: t('anchor.setup.cancelText'),
    yes: t('anchor.setup.cancelMark'),
    no: t('anchor.setup.keepMark'),
    destructive: true,
  });

export function SetupView({ onArmed }: { onArmed: (sessionId: string) => void }) {
  const navigation = useNavigation();
  const setup = useSetup(onArmed);
  const { form, tideOnly, hasProfile, tide, fix, session, mark } = setup;
  const [byBearing, setByBearing] = useState(false);
  const located = useFixSupply((supply) => supply.access === 'granted') || !!session?.practice;

  const tools = session ? (
    <StatusLine />
  ) : (
    <>
      <Button look="plain" label={t('anchor.practice.start')} onPress={startPractice} />
      <IconButton
        icon="history"
        label={t('anchor.history.title')}
        onPress={() => navigation.navigate('Anchorages')}
      />
    </>
  );
  const cancel = (
    <Button
      grow
      look="outlined"
      label={t(mark ? 'anchor.setup.cancelMark' : 'anchor.setup.giveUp')}
      onPress={async () => (!mark || (await confirmCancel())) && cancelMark()}
    />
  );
  const actions = located ? (
    <>
      {mark ? (
        <Button
          icon="notifications-active"
          label={t('anchor.setup.start')}
          onPress={() => setup.armAt(mark)}
        />
      ) : (
        <Button icon="anchor" label={t('anchor.setup.drop')} onPress={() => setup.dropHere(true)} />
      )}
      <Inline align="stretch">
        <Button grow look="outlined" label={t('anchor.setup.already')} onPress={() => setByBearing(true)} />
        {session ? (
          cancel
        ) : (
          <Button
            grow
            look="outlined"
            label={t('anchor.setup.markOnly')}
            onPress={() => setup.dropHere(false)}
          />
        )}
      </Inline>
    </>
  ) : (
    session && cancel
  );

  return (
    <Page bare title={session ? undefined : t('anchor.setup.title')} tools={tools}>
      <ChartFrame chart={<SetupChart setup={setup} />} chartShare="33%" actions={actions}>
        {!located && <LocationNotice />}
        <TackleFields form={form} names={['rodeM', 'depthM', 'marginM']} />
        {tideOnly && (
          <Text kind="hint" ink="caution">
            {t('anchor.setup.tideOnly', { port: tideOnly.portName })}
          </Text>
        )}
        {!hasProfile && <TackleFields form={form} names={['lengthM', 'bowHeightM']} />}
        <RadiusSum form={form} />
        <TideLines tide={tide} />
      </ChartFrame>
      {byBearing && (
        <BearingSheet
          title={t('anchor.place.title')}
          boat={fix}
          bearingDeg={null}
          distanceM={form.tackle && lyingOffM(form.tackle)}
          onPlace={setup.place}
          onClose={() => setByBearing(false)}
        />
      )}
    </Page>
  );
}
