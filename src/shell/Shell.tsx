import { PortalHost } from '@gorhom/portal';
import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlarmLayer } from '../features/alarms/AlarmLayer';
import { MobButton } from '../features/mob/MobButton';
import { MobLayer } from '../features/mob/MobLayer';
import { WatchNews } from '../features/readiness/WatchNews';
import { t } from '../i18n';
import { ringingOn } from '../lib/alarms/board';
import { Tabs } from '../navigation/Tabs';
import { reconcile, startUp } from '../services/startUp';
import { useAlarmBoard } from '../store/alarms';
import { useMob } from '../store/mob';
import { useStorageState } from '../store/storage';
import { FONT_FILES } from '../theme/fonts';
import { HEADER_DP, MOB_WIDTH_DP, SPACE } from '../theme/sizes';
import { Bulkhead } from '../ui/Bulkhead';
import { QuestionLayer } from '../ui/confirm';
import { DoubleTapShield } from '../ui/DoubleTapShield';
import { ICON_FONT } from '../ui/Icon';
import { useTopSheet } from '../ui/openSheets';
import { toast } from '../ui/toast';
import { ToastLayer } from '../ui/ToastLayer';
import { Providers } from './Providers';
import { storageTrouble, Trouble } from './Trouble';

/** Hidden from screen readers while covered. Were it flattened until then, a phone would detach all its native views. */
function Coverable({ covered, children }: PropsWithChildren<{ covered: boolean }>) {
  return (
    <View aria-hidden={covered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

function Screens() {
  const { restored, failure } = useStorageState();
  const underSheet = !!useTopSheet();
  useEffect(() => {
    if (restored && failure) toast(storageTrouble(failure), { tone: 'danger' });
  }, [restored, failure]);
  if (!restored)
    return failure ? (
      <Trouble title={t('common.storage.title')} text={storageTrouble(failure)} retry={reconcile} />
    ) : null;
  return (
    <Bulkhead
      fallback={(retry) => (
        <Trouble title={t('common.crash.title')} text={t('common.crash.body')} retry={retry} />
      )}
    >
      <Coverable covered={underSheet}>
        <Tabs />
      </Coverable>
      <WatchNews />
      <PortalHost name="root" />
    </Bulkhead>
  );
}

/** Bottom first. The alarm and the MOB button stand outside whatever the screens may do. */
function Layers() {
  const overboard = useMob(({ incident, putAway }) => !!incident && !putAway);
  const ringing = useAlarmBoard((board) => ringingOn(board).length);
  const sheet = useTopSheet();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { marginLeft: left, marginRight: right }]}>
      <Coverable covered={overboard}>
        <Coverable covered={ringing > 0}>
          <Screens />
        </Coverable>
        <AlarmLayer />
      </Coverable>
      <MobLayer />
      <QuestionLayer />
      <ToastLayer />
      <DoubleTapShield layers={`${sheet} ${ringing} ${overboard}`} />
      <View style={[styles.mob, { top }]}>
        <MobButton />
      </View>
    </View>
  );
}

export function Shell() {
  useEffect(() => startUp(), []);
  const [fontsLoaded, fontFailure] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  // The theme is a setting: drawing before it is known would flash white at night.
  const settingsRead = useStorageState((state) => state.settingsRead);
  if (!settingsRead || !(fontsLoaded || fontFailure)) return null;
  return (
    <Providers>
      <Layers />
    </Providers>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mob: {
    position: 'absolute',
    right: SPACE.sm,
    width: MOB_WIDTH_DP,
    height: HEADER_DP,
    justifyContent: 'center',
  },
});
