import { useEffect } from 'react';
import { ringingOn } from '../../lib/alarms/board';
import { useAlarmBoard } from '../../store/alarms';
import { Bulkhead } from '../../ui/Bulkhead';
import { withdrawQuestion } from '../../ui/confirm';
import { Cover } from '../../ui/Cover';
import { dismissToast } from '../../ui/toast';
import { PlainAlarm, WatchAlarm } from './AlarmViews';

/** The most urgent ringing alarm, over every screen. If its evidence cannot be drawn, it can still be answered. */
export function AlarmLayer() {
  const [alarm, ...others] = ringingOn(useAlarmBoard());
  const ringing = !!alarm;
  useEffect(() => {
    if (!ringing) return;
    withdrawQuestion();
    dismissToast();
  }, [ringing]);
  if (!alarm) return null;
  return (
    // Only an answer puts an alarm away.
    <Cover role="alertdialog" onBack={() => {}}>
      <Bulkhead fallback={() => <PlainAlarm alarm={alarm} others={others} />}>
        <WatchAlarm alarm={alarm} others={others} />
      </Bulkhead>
    </Cover>
  );
}
