import { useState } from 'react';
import { FlatList } from 'react-native';
import { RecordButton } from '../features/tracks/RecordButton';
import { RecordingNotices } from '../features/tracks/RecordingNotices';
import { RunningTrack } from '../features/tracks/RunningTrack';
import { TrackSheet } from '../features/tracks/TrackSheet';
import { writeTrackMiles, writeTrackTimes } from '../features/tracks/words';
import { useRecords } from '../hooks/useRecords';
import { t } from '../i18n';
import { readSavedTracks } from '../services/db/tracks';
import { useRecorder } from '../store/tracks';
import { SPACE } from '../theme/sizes';
import { RowCard } from '../ui/Card';
import { NothingYet } from '../ui/NothingYet';
import { Page, pageColumn } from '../ui/Page';
import { Row } from '../ui/Row';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function TracksScreen() {
  const tracks = useRecords('tracks', readSavedTracks);
  const running = useRecorder(({ recording }) => recording?.track);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = tracks?.find(({ id }) => id === chosenId);
  return (
    <Page
      bare
      title={t('tracks.title')}
      footer={
        <Inline>
          <RecordButton />
        </Inline>
      }
    >
      <FlatList
        data={tracks}
        contentContainerStyle={[pageColumn, { gap: SPACE.sm }]}
        ListHeaderComponent={
          <Stack>
            <RecordingNotices />
            {running && <RunningTrack track={running} />}
          </Stack>
        }
        ListEmptyComponent={
          tracks && !running ? (
            <NothingYet icon="route" title={t('tracks.none.title')} text={t('tracks.none.text')} />
          ) : null
        }
        renderItem={({ item }) => (
          <RowCard>
            <Row
              label={item.name}
              summary={writeTrackTimes(item)}
              end={<Text kind="strong">{writeTrackMiles(item)}</Text>}
              onPress={() => setChosenId(item.id)}
            />
          </RowCard>
        )}
      />
      {chosen && <TrackSheet track={chosen} onClose={() => setChosenId(undefined)} />}
    </Page>
  );
}
