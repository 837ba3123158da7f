import { t } from '../../i18n';
import type { AlarmKind } from '../../lib/alarms/board';
import { answerAlarm } from '../../services/alarms/alarms';
import { Button } from '../../ui/Button';

const ANSWERS = {
  drag: 'silence',
  sector: 'silence',
  gpsLost: 'silence',
  creep: 'acknowledge',
  cannotSave: 'acknowledge',
  battery: 'acknowledge',
  timer: 'acknowledge',
  unarmed: 'later',
  rehearsal: 'stopTest',
} as const satisfies Record<AlarmKind, string>;

export const answerTo = (kind: AlarmKind) => ({
  label: t(`alarms.answer.${ANSWERS[kind]}`),
  onPress: () => answerAlarm(kind),
});

export function AnswerButton({ kind }: { kind: AlarmKind }) {
  return <Button huge look="danger" icon="notifications-off" {...answerTo(kind)} />;
}
