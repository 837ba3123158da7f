import { t } from '../../i18n';
import { writeCause } from '../../i18n/write';
import { askForSensor, resumeSampling } from '../../services/barometer/sampler';
import { usePressureOutlook, useSensorState } from '../../store/barometer';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';

/** Says why the phone is taking no readings of its own. Nothing, while it is. */
export function SensorNotice() {
  const { access, silent, failure } = useSensorState();
  const begun = usePressureOutlook((outlook) => !!outlook.latest);
  const title = t('barometer.sensor.notWatching');
  if (access === 'none' && begun) return <Chip label={t('barometer.sensor.byHand')} />;
  if (access === 'none')
    return <Notice tone="accent" title={t('barometer.sensor.none')} text={t('barometer.sensor.noneWhy')} />;
  if (access === 'unasked' || access === 'denied') {
    const label = t(access === 'unasked' ? 'barometer.sensor.allow' : 'common.location.openSettings');
    return (
      <Notice
        tone="caution"
        title={title}
        text={t(`barometer.sensor.${access}`)}
        action={{ label, onPress: askForSensor }}
      />
    );
  }
  if (!silent) return null;
  return (
    <Notice
      tone="caution"
      title={title}
      text={
        failure ? t('barometer.sensor.failed', { cause: writeCause(failure) }) : t('barometer.sensor.silent')
      }
      action={{ label: t('common.retry'), onPress: resumeSampling }}
    />
  );
}
