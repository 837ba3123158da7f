import { t } from '../../i18n';
import { changeSettings } from '../../services/settings';
import { useSettings } from '../../store/settings';
import { Notice } from '../../ui/Notice';

/** Stands in the page until it is acknowledged, and blocks nothing. */
export function LookoutNotice() {
  if (useSettings((state) => state.disclaimerSeen)) return null;
  const action = { label: t('common.understood'), onPress: () => changeSettings({ disclaimerSeen: true }) };
  return <Notice tone="accent" text={t('common.disclaimer')} action={action} />;
}
