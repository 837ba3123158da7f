import { t } from '../../i18n';
import type { WatchTimer } from '../../lib/timer/watchTimer';
import { pauseTimer, startTimer, stopTimer } from '../../services/timer/commands';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';

const SHARE = { flex: 1 };

/** Each keeps its place, so that a double tap on "Start" cannot land on "Pause". */
export function TimerControls({ state }: Pick<WatchTimer, 'state'>) {
  const atRest = state === 'idle' || state === 'paused';
  return (
    <Inline align="stretch">
      <Button
        style={SHARE}
        look={atRest ? 'filled' : 'outlined'}
        label={t(state === 'paused' ? 'timer.resume' : 'timer.start')}
        disabled={!atRest}
        onPress={startTimer}
      />
      <Button
        style={SHARE}
        look={atRest ? 'outlined' : 'filled'}
        label={t('timer.pause')}
        disabled={state !== 'running'}
        onPress={pauseTimer}
      />
      <Button
        style={SHARE}
        look="outlined"
        label={t('timer.stop')}
        disabled={state === 'idle'}
        onPress={stopTimer}
      />
    </Inline>
  );
}
