import { useNow } from '../../hooks/useNow';
import { timerAt } from '../../lib/timer/watchTimer';
import { useAlarmBoard } from '../../store/alarms';
import { useTimerDial } from '../../store/timer';

export function useWatchTimer() {
  const alarm = useAlarmBoard((board) => board.timer);
  return timerAt(useTimerDial(), alarm, useNow());
}
