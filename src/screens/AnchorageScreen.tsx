import type { StaticScreenProps } from '@react-navigation/native';
import { NightAccount } from '../features/anchor/history/NightAccount';
import { useRecords } from '../hooks/useRecords';
import { t } from '../i18n';
import { readStay } from '../services/anchor/trail';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';

export function AnchorageScreen({ route }: StaticScreenProps<{ id: string }>) {
  const stay = useRecords('anchor', readStay, route.params.id);
  return (
    <Page bare title={t('anchor.history.one')}>
      {stay && <NightAccount stay={stay} />}
      {stay === null && (
        <NothingYet
          icon="anchor"
          title={t('anchor.history.missingTitle')}
          text={t('anchor.history.missingText')}
        />
      )}
    </Page>
  );
}
