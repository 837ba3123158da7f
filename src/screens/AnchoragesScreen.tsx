import { AnchorageList } from '../features/anchor/history/AnchorageList';
import { t } from '../i18n';
import { Page } from '../ui/Page';

export function AnchoragesScreen() {
  return (
    <Page bare title={t('anchor.history.title')}>
      <AnchorageList />
    </Page>
  );
}
