import type { StaticScreenProps } from '@react-navigation/native';
import { PassageLog } from '../features/logbook/PassageLog';
import { usePassageLog } from '../features/logbook/usePassageLog';
import { t } from '../i18n';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';

export function PassageScreen({ route }: StaticScreenProps<{ id: string | null }>) {
  const { id } = route.params;
  const log = usePassageLog(id);
  if (log && (log.passage || !id)) return <PassageLog {...log} />;
  return (
    <Page title={t('logbook.passage.title')}>
      {log && (
        <NothingYet
          icon="menu-book"
          title={t('logbook.passage.gone.title')}
          text={t('logbook.passage.gone.text')}
        />
      )}
    </Page>
  );
}
