import { t } from '../../i18n';
import { writeAge, writeClock } from '../../i18n/write';
import { writeBarePressure, writeChange } from '../../i18n/writeWeather';
import { Chip } from '../../ui/Chip';
import { Readout } from '../../ui/Readout';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Trend } from './Trend';
import { usePressure } from './usePressure';

export function PressureDials() {
  const { now, latest, old, changeHpa, unit } = usePressure();
  const dial = { unit: t(`common.unit.${unit}`), ink: old ? 'quiet' : 'text' } as const;
  return (
    <Stack gap="sm">
      <Inline>
        <Readout label={t('barometer.pressure')} value={writeBarePressure(latest?.hPa, unit)} {...dial} />
        <Readout label={t('barometer.change')} value={writeChange(changeHpa, unit)} {...dial} />
      </Inline>
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <Trend changeHpa={changeHpa} />
        {latest &&
          (old ? (
            <Chip tone="caution" icon="history" label={writeAge(now - latest.t)} />
          ) : (
            <Text kind="hint">{t('barometer.readAt', { time: writeClock(latest.t) })}</Text>
          ))}
      </Inline>
      {latest && changeHpa === null && <Text kind="hint">{t('barometer.needsTwo')}</Text>}
    </Stack>
  );
}
