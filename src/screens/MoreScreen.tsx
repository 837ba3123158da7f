import { useModules } from '../features/home/modules';
import { t } from '../i18n';
import { RowCard } from '../ui/Card';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';

export function MoreScreen() {
  return (
    <Page title={t('common.tabs.More')}>
      <RowCard>
        {useModules().map((module) => (
          <Row key={module.label} {...module} />
        ))}
      </RowCard>
    </Page>
  );
}
