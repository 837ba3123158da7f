import type { StaticScreenProps } from '@react-navigation/native';
import { PassageLog } from '../features/logbook/PassageLog';
import { useRecords } from '../hooks/useRecords';
import { t } from '../i18n';
import { readEntries, readPassage } from '../services/db/logbook';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';

const readLog = async (id: string | null) => ({
  passage: await readPassage(id),
  entries: await readEntries(id),
});

export function PassageScreen({ route }: StaticScreenProps<{ id: string | null }>) {
  const { id } = route.params;
  const log = useRecords('logbook', readLog, id);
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
