import { t } from '../../i18n';
import { ALARM_SOUNDS } from '../../lib/alarms/sounds';
import { testSound } from '../../services/alarms/soundTest';
import { chooseAlarmSound } from '../../services/anchor/commands';
import { changeSettings } from '../../services/settings';
import { useSettings } from '../../store/settings';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { SwitchRow } from '../../ui/Row';

export function AlarmChoices() {
  const settings = useSettings();
  return (
    <>
      <Choice
        label={t('anchor.sound.label')}
        options={ALARM_SOUNDS}
        nameOf={(sound) => t(`alarms.sound.${sound}`)}
        value={settings.alarmSound}
        onChange={chooseAlarmSound}
      />
      <Button
        look="outlined"
        icon="volume-up"
        label={t('anchor.sound.test')}
        onPress={() => testSound(settings.alarmSound)}
      />
      <RowCard>
        {(['earlyWarning', 'ignoreJumps'] as const).map((name) => (
          <SwitchRow
            key={name}
            label={t(`anchor.sound.${name}`)}
            summary={t(`anchor.sound.${name}Summary`)}
            value={settings[name]}
            onChange={(on) => changeSettings({ [name]: on })}
          />
        ))}
      </RowCard>
    </>
  );
}
