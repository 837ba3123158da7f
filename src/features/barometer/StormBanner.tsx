import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { writeFall } from '../../i18n/writeWeather';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { usePressure } from './usePressure';

/** Nothing, unless there is a warning. `compact` lies over a chart and leads to the barometer. */
export function StormBanner({ compact }: { compact?: boolean }) {
  const { warning, unit } = usePressure();
  const navigation = useNavigation();
  if (!warning) return null;
  const title = t('barometer.storm.title');
  return compact ? (
    <Chip tone="danger" icon="storm" label={title} onPress={() => navigation.navigate('Barometer')} />
  ) : (
    <Notice tone="danger" title={title} text={writeFall(warning, unit)} />
  );
}
