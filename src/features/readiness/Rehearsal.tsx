import { Platform } from 'react-native';
import { t } from '../../i18n';
import { endAlarms } from '../../services/alarms/alarms';
import { REHEARSAL_DELAY_MS, testSound } from '../../services/alarms/soundTest';
import { useAlarmBoard } from '../../store/alarms';
import { useSettings } from '../../store/settings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function Rehearsal() {
  const pending = useAlarmBoard((board) => !!board.rehearsal);
  const sound = useSettings((settings) => settings.alarmSound);
  return pending ? (
    <Notice
      tone="accent"
      text={t(Platform.OS === 'web' ? 'readiness.rehearsal.browser' : 'readiness.rehearsal.lock')}
      action={{ label: t('readiness.rehearsal.cancel'), onPress: () => endAlarms('rehearsal') }}
    />
  ) : (
    <Button
      look="outlined"
      icon="alarm"
      label={t('readiness.rehearsal.start')}
      onPress={() => testSound(sound, REHEARSAL_DELAY_MS)}
    />
  );
}
