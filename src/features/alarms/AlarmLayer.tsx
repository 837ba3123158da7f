import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ringingOn } from '../../lib/alarms/board';
import { useAlarmBoard } from '../../store/alarms';
import { usePalette } from '../../theme/theme';
import { Bulkhead } from '../../ui/Bulkhead';
import { withdrawQuestion } from '../../ui/confirm';
import { dismissToast } from '../../ui/toast';
import { useBackButton } from '../../ui/useBackButton';
import { PlainAlarm, WatchAlarm } from './AlarmViews';

function Cover({ children }: PropsWithChildren) {
  // Only an answer puts an alarm away.
  useBackButton(() => {});
  useEffect(() => {
    Keyboard.dismiss();
    withdrawQuestion();
    dismissToast();
  }, []);
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="alertdialog"
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().page, paddingBottom: bottom }]}
    >
      {children}
    </View>
  );
}

/** The most urgent ringing alarm, over every screen. If its evidence cannot be drawn, it can still be answered. */
export function AlarmLayer() {
  const [alarm, ...others] = ringingOn(useAlarmBoard());
  if (!alarm) return null;
  return (
    <Cover>
      <Bulkhead fallback={() => <PlainAlarm alarm={alarm} others={others} />}>
        <WatchAlarm alarm={alarm} others={others} />
      </Bulkhead>
    </Cover>
  );
}
