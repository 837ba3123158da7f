import { useEffect } from 'react';
import { t } from '../../i18n';
import { followPhone } from '../../services/alarms/survey';
import { usePhoneSurvey } from '../../store/alarms';
import { Notice } from '../../ui/Notice';
import { withRemedy } from './remedies';

const FINDINGS = { unasked: 'notificationsUnasked', denied: 'notificationsDenied' } as const;

/** Says why a notification would not be heard, with the button that mends it. Nothing when it would be. */
export function NotificationsNotice() {
  useEffect(() => followPhone(), []);
  const finding = usePhoneSurvey(({ notifications, hush }) =>
    notifications === 'granted' ? hush : notifications && FINDINGS[notifications],
  );
  if (!finding) return null;
  const remedy = withRemedy(finding, t(`readiness.${finding}.text`));
  return <Notice tone="caution" title={t(`readiness.${finding}.title`)} {...remedy} />;
}
