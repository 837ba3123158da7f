import { Platform } from 'react-native';
import { NotificationsNotice } from '../features/readiness/NotificationsNotice';
import { Countdown } from '../features/timer/Countdown';
import { TimerControls } from '../features/timer/TimerControls';
import { useWatchTimer } from '../features/timer/useWatchTimer';
import { t } from '../i18n';
import { PRESETS_MIN } from '../lib/timer/watchTimer';
import { choosePreset } from '../services/timer/commands';
import { Choice } from '../ui/Choice';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

export function WatchTimerScreen() {
  const timer = useWatchTimer();
  const limit = Platform.OS === 'ios' || Platform.OS === 'web' ? Platform.OS : 'android';
  return (
    <Page title={t('timer.title')} footer={<TimerControls state={timer.state} />}>
      <NotificationsNotice />
      <Countdown timer={timer} />
      <Choice
        label={t('timer.preset')}
        hideLabel
        options={PRESETS_MIN}
        nameOf={(min) => t('common.span.minutes', { min })}
        value={timer.presetMin}
        onChange={choosePreset}
      />
      <Text kind="hint">{`${t('timer.how')} ${t(`timer.limit.${limit}`)}`}</Text>
    </Page>
  );
}
