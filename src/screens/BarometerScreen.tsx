import { useState } from 'react';
import { HandReadings } from '../features/barometer/HandReadings';
import { PressureDials } from '../features/barometer/PressureDials';
import { PressureGraph } from '../features/barometer/PressureGraph';
import { ReadingSheet } from '../features/barometer/ReadingSheet';
import { SensorNotice } from '../features/barometer/SensorNotice';
import { StormBanner } from '../features/barometer/StormBanner';
import { StormWatch } from '../features/barometer/StormWatch';
import { NotificationsNotice } from '../features/readiness/NotificationsNotice';
import { useRecords } from '../hooks/useRecords';
import { t } from '../i18n';
import { loadPressureHistory } from '../services/db/barometer';
import { useSensorState } from '../store/barometer';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';

export function BarometerScreen() {
  const readings = useRecords('barometer', loadPressureHistory);
  const { access, silent } = useSensorState();
  const [entering, setEntering] = useState(false);
  const sensorReads = access === 'granted' && !silent;
  const enter = <Button icon="add" label={t('barometer.entry.open')} onPress={() => setEntering(true)} />;
  return (
    <Page title={t('barometer.title')} footer={!sensorReads && enter}>
      <StormBanner />
      <SensorNotice />
      <PressureDials />
      {readings && <PressureGraph readings={readings} />}
      {access !== 'none' && <StormWatch reading={sensorReads} />}
      <NotificationsNotice />
      {readings && <HandReadings readings={readings} />}
      {entering && <ReadingSheet onClose={() => setEntering(false)} />}
    </Page>
  );
}
