import { t } from '../../i18n';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { Lookup } from './usePorts';

export function PortsPending({ failure, retry }: Lookup<unknown>) {
  if (failure === undefined) return <Text ink="quiet">{t('tides.loading')}</Text>;
  return (
    <Notice
      tone="danger"
      title={t('tides.cannotLoad')}
      text={failure}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
