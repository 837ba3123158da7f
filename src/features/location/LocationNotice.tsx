import { t } from '../../i18n';
import { gps } from '../../services/device/gps';
import { askForLocation } from '../../services/fixes/supply';
import { useFixSupply } from '../../store/position';
import { Notice } from '../../ui/Notice';

/** Says why there can be no position, with the button that mends it. Nothing, once location is allowed. */
export function LocationNotice() {
  const access = useFixSupply((supply) => supply.access);
  if (!access || access === 'granted') return null;
  if (access === 'unasked') {
    return (
      <Notice
        tone="accent"
        text={t('common.location.askWhy')}
        action={{ label: t('common.location.ask'), onPress: askForLocation }}
      />
    );
  }
  const why = t(`common.location.${access}`);
  return gps.openSettings ? (
    <Notice
      tone="caution"
      text={why}
      action={{ label: t('common.location.openSettings'), onPress: gps.openSettings }}
    />
  ) : (
    <Notice
      tone="caution"
      text={`${why} ${t('common.location.browserSettings')}`}
      action={{ label: t('common.retry'), onPress: askForLocation }}
    />
  );
}
