import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { writeAge, writePressure } from '../../i18n/write';
import { writeChange } from '../../i18n/writeWeather';
import { useSensorState } from '../../store/barometer';
import { Chip } from '../../ui/Chip';
import { Inline } from '../../ui/Stack';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';
import { Trend } from './Trend';
import { usePressure } from './usePressure';

export function PressureSummary() {
  const { now, latest, old, changeHpa, unit } = usePressure();
  const access = useSensorState((sensor) => sensor.access ?? 'granted');
  const navigation = useNavigation();
  return (
    <SummaryCard label={t('barometer.pressure')} onPress={() => navigation.navigate('Barometer')}>
      {latest ? (
        <>
          <Inline wrap>
            <Text kind="readout" ink={old ? 'quiet' : 'text'}>
              {writePressure(latest.hPa, unit)}
            </Text>
            {old && <Chip tone="caution" icon="history" label={writeAge(now - latest.t)} />}
          </Inline>
          <Inline wrap>
            <Trend changeHpa={changeHpa} />
            {changeHpa !== null && (
              <Text kind="hint">
                {t('barometer.changeIn3h', {
                  change: writeChange(changeHpa, unit),
                  unit: t(`common.unit.${unit}`),
                })}
              </Text>
            )}
          </Inline>
        </>
      ) : (
        <Text ink="quiet">{t(`barometer.first.${access}`)}</Text>
      )}
    </SummaryCard>
  );
}
