import type { PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { ringingOn } from '../../lib/alarms/board';
import { useAlarmBoard } from '../../store/alarms';
import { usePalette } from '../../theme/theme';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { useBackButton } from '../../ui/useBackButton';
import { AnswerButton } from './AnswerButton';

function Cover({ children }: PropsWithChildren) {
  useBackButton(() => {});
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      role="alertdialog"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: usePalette().page, paddingBottom: useSafeAreaInsets().bottom },
      ]}
    >
      {children}
    </View>
  );
}

export function AlarmLayer() {
  const [alarm] = ringingOn(useAlarmBoard());
  if (!alarm) return null;
  return (
    <Cover>
      <Page title={t(`alarms.${alarm.kind}.title`)} footer={<AnswerButton kind={alarm.kind} />}>
        <Text>{t(`alarms.${alarm.kind}.body`)}</Text>
      </Page>
    </Cover>
  );
}
