import { t } from '../../i18n';
import { ringingOn } from '../../lib/alarms/board';
import { useAlarmBoard } from '../../store/alarms';
import { Notice } from '../../ui/Notice';
import { answerTo } from './AnswerButton';

/** Lets an alarm be answered from the one screen that stands above it: man overboard. */
export function RingingStrip() {
  const [alarm] = ringingOn(useAlarmBoard());
  return alarm ? (
    <Notice tone="danger" text={t(`alarms.${alarm.kind}.title`)} action={answerTo(alarm.kind)} />
  ) : null;
}
