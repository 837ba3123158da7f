import { View } from 'react-native';
import { useLowWindow } from '../../hooks/useLowWindow';
import { t } from '../../i18n';
import type { Alarm, AlarmKind } from '../../lib/alarms/board';
import { answerAlarm } from '../../services/alarms/alarms';
import { useFailedRoutes } from '../../store/alarms';
import { useArmedSession } from '../../store/anchor';
import { FIXED_ROW_FONT_SCALE, SPACE } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { ChartFrame } from '../../ui/ChartFrame';
import { Header } from '../../ui/Header';
import { Icon, type IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { pageColumn, Scroll } from '../../ui/Page';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AlarmChart, AlarmExits, AlarmFigures, useAlarmReason } from '../anchor/AlarmEvidence';
import { useWatchExits } from '../anchor/useWatchExits';
import { AnswerButton } from './AnswerButton';

type Props = { alarm: Alarm; others: Alarm[] };

const WITH_EVIDENCE: AlarmKind[] = ['drag', 'sector', 'creep', 'gpsLost'];
const ICONS: Partial<Record<AlarmKind, IconName>> = {
  timer: 'timer',
  battery: 'battery-alert',
  unarmed: 'anchor',
  cannotSave: 'sd-card-alert',
};

const headingOf = (alarm: Alarm) => t(alarm.practice ? 'anchor.practice.alarm' : 'common.alarm');

function Banner({ alarm, reason }: { alarm: Alarm; reason?: string | null }) {
  return (
    <Stack
      gap="xs"
      role="alert"
      style={{ backgroundColor: usePalette().mob, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}
    >
      <Text
        kind="readout"
        role="heading"
        ink="onMob"
        maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}
        style={{ fontVariant: [] }}
      >
        {t(`alarms.${alarm.kind}.title`)}
      </Text>
      <Text kind="strong" ink="onMob" maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
        {reason ?? t(`alarms.${alarm.kind}.body`)}
      </Text>
    </Stack>
  );
}

function Troubles({ others }: Pick<Props, 'others'>) {
  const failed = useFailedRoutes();
  const lines = [
    ...(others.length
      ? [
          t('alarms.alsoRinging', {
            titles: others.map((other) => t(`alarms.${other.kind}.title`)).join(', '),
          }),
        ]
      : []),
    ...(['notification', 'sound', 'vibration'] as const)
      .filter((route) => failed[route])
      .map((route) => t(`alarms.failed.${route}`)),
  ];
  return lines.length ? <Notice tone="caution" text={lines.join('\n')} /> : null;
}

export function PlainAlarm({ alarm, others }: Props) {
  const { goToAnchor, raise } = useWatchExits();
  const low = useLowWindow();
  const finishAnchoring = () => {
    goToAnchor();
    return answerAlarm('unarmed');
  };
  return (
    <>
      <Header title={headingOf(alarm)} />
      <Banner alarm={alarm} />
      <Scroll>
        <Troubles others={others} />
        {!low && (
          <View style={{ alignItems: 'center', paddingTop: SPACE.xxl }}>
            <Icon name={ICONS[alarm.kind] ?? 'notifications-active'} ink="danger" size={120} />
          </View>
        )}
      </Scroll>
      <View style={[pageColumn, { gap: SPACE.sm }]}>
        <AnswerButton kind={alarm.kind} />
        {WITH_EVIDENCE.includes(alarm.kind) && (
          <Button look="outlined" label={t('anchor.alarm.end')} onPress={raise} />
        )}
        {alarm.kind === 'unarmed' && (
          <Button look="outlined" label={t('anchor.alarm.startNow')} onPress={finishAnchoring} />
        )}
      </View>
    </>
  );
}

export function WatchAlarm({ alarm, others }: Props) {
  const session = useArmedSession();
  const reason = useAlarmReason(alarm.kind);
  if (!session || !WITH_EVIDENCE.includes(alarm.kind)) return <PlainAlarm alarm={alarm} others={others} />;
  const actions = (
    <>
      <AnswerButton kind={alarm.kind} />
      <AlarmExits practice={session.practice} />
    </>
  );
  const chart = (
    <>
      <Banner alarm={alarm} reason={reason} />
      <AlarmChart session={session} />
    </>
  );
  return (
    <>
      <Header title={headingOf(alarm)} />
      <ChartFrame chart={chart} chartShare="40%" actions={actions}>
        <AlarmFigures session={session} kind={alarm.kind} />
        <Troubles others={others} />
      </ChartFrame>
    </>
  );
}
