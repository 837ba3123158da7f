import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { writeLength, writeMoment, writeSpan } from '../../../i18n/write';
import { anchorOf } from '../../../lib/anchor/ground';
import type { AnchorSession } from '../../../lib/anchor/session';
import { writePosition } from '../../../lib/geo/notation';
import { readPastSessions } from '../../../services/db/anchor';
import { useUnits } from '../../../store/settings';
import { SPACE } from '../../../theme/sizes';
import { useCardSurface } from '../../../ui/Card';
import { NothingYet } from '../../../ui/NothingYet';
import { pageColumn } from '../../../ui/Page';
import { Row } from '../../../ui/Row';

function AnchorageRow({ session }: { session: AnchorSession }) {
  const navigation = useNavigation();
  const { id, droppedAt, endedAt, furthestM, note } = session;
  const figures = t('anchor.history.row', {
    span: writeSpan((endedAt ?? droppedAt) - droppedAt),
    distance: writeLength(furthestM || null, useUnits().length),
  });
  const place = note.split('\n')[0]?.slice(0, 80) || writePosition(anchorOf(session));
  return (
    <View style={useCardSurface()}>
      <Row
        icon="anchor"
        label={writeMoment(droppedAt)}
        summary={`${place}\n${figures}`}
        onPress={() => navigation.navigate('Anchorage', { id })}
      />
    </View>
  );
}

export function AnchorageList() {
  const sessions = useRecords('anchor', readPastSessions);
  return (
    <FlatList
      data={sessions}
      renderItem={({ item }) => <AnchorageRow session={item} />}
      contentContainerStyle={[pageColumn, { gap: SPACE.sm }]}
      ListEmptyComponent={
        sessions && (
          <NothingYet
            icon="anchor"
            title={t('anchor.history.emptyTitle')}
            text={t('anchor.history.emptyText')}
          />
        )
      }
    />
  );
}
