import { AlarmChoices } from '../features/anchor/AlarmChoices';
import { t } from '../i18n';
import { ALARM_SOUNDS } from '../lib/alarms/sounds';
import { testSound } from '../services/alarms/soundTest';
import { changeSettings } from '../services/settings';
import { useSettings } from '../store/settings';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Card';
import { Choice } from '../ui/Choice';
import { Page } from '../ui/Page';

export function AlarmSoundsScreen() {
  const timerSound = useSettings((state) => state.timerSound);
  return (
    <Page title={t('settings.alarms.title')}>
      <Heading title={t('settings.alarms.anchor')} />
      <AlarmChoices />
      <Heading title={t('settings.alarms.timer')} />
      <Choice
        hideLabel
        label={t('settings.alarms.timerSound')}
        options={['chime', ...ALARM_SOUNDS] as const}
        nameOf={(sound) => t(`alarms.sound.${sound}`)}
        value={timerSound}
        onChange={(sound) => changeSettings({ timerSound: sound })}
      />
      <Button
        look="outlined"
        icon="volume-up"
        label={t('settings.alarms.testTimer')}
        onPress={() => testSound(timerSound)}
      />
    </Page>
  );
}
