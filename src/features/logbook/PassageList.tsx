import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { readLogbook } from '../../services/db/logbook';
import { SPACE } from '../../theme/sizes';
import { RowCard } from '../../ui/Card';
import { NothingYet } from '../../ui/NothingYet';
import { pageColumn } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { writeDates, writeRoute } from './words';

export function PassageList() {
  const navigation = useNavigation();
  const logbook = useRecords('logbook', readLogbook);
  if (!logbook) return null;
  const { passages, looseEntryCount } = logbook;
  const open = (id: string | null) => () => navigation.navigate('Passage', { id });
  const looseEntries = (
    <RowCard>
      <Row
        icon="support"
        label={t('logbook.loose.title')}
        summary={inLine(t('logbook.entry.mob'), t('logbook.entryCount', { count: looseEntryCount }))}
        onPress={open(null)}
      />
    </RowCard>
  );
  return (
    <FlatList
      data={passages}
      contentContainerStyle={[pageColumn, { gap: SPACE.sm }]}
      ListHeaderComponent={looseEntryCount ? looseEntries : null}
      ListEmptyComponent={
        <NothingYet icon="menu-book" title={t('logbook.empty.title')} text={t('logbook.empty.text')} />
      }
      renderItem={({ item: passage }) => (
        <RowCard>
          <Row
            icon={passage.status === 'open' ? 'sailing' : 'flag'}
            label={writeRoute(passage)}
            summary={`${writeDates(passage)}\n${inLine(
              t(`logbook.status.${passage.status}`),
              t('logbook.entryCount', { count: passage.entryCount }),
            )}`}
            onPress={open(passage.id)}
          />
        </RowCard>
      )}
    />
  );
}
