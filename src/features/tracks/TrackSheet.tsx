import { useState } from 'react';
import * as z from 'zod/mini';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import type { Track } from '../../lib/tracks/track';
import { renameTrack } from '../../services/db/tracks';
import { deleteTrack, shareTrack } from '../../services/tracks/saved';
import { Button } from '../../ui/Button';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { requiredText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useShowOnChart } from '../charts/chartView';
import { writeTrackMiles, writeTrackTimes } from './words';

const nameSchema = z.object({ name: requiredText() });

export function TrackSheet({ track, onClose }: { track: Track; onClose: () => void }) {
  const showOnChart = useShowOnChart();
  const [renaming, setRenaming] = useState(false);
  const [sharing, setSharing] = useState(false);
  const { id, name } = track;

  function show() {
    onClose();
    showOnChart({ kind: 'track', id });
  }
  function share() {
    setSharing(true);
    return shareTrack(track).finally(() => setSharing(false));
  }

  return renaming ? (
    <FormSheet
      title={t('tracks.rename')}
      schema={nameSchema}
      initial={{ name }}
      onSave={(typed) => renameTrack(id, typed.name)}
      onClose={onClose}
    >
      {(form) => <TextField {...form.field('name')} label={t('charts.name')} autoFocus selectTextOnFocus />}
    </FormSheet>
  ) : (
    <Sheet title={name} onClose={onClose}>
      <Text ink="quiet">{inLine(writeTrackMiles(track), writeTrackTimes(track))}</Text>
      <Button icon="map" label={t('charts.show')} onPress={show} />
      <Button
        look="outlined"
        icon="share"
        label={t(sharing ? 'tracks.sharing' : 'tracks.share')}
        onPress={share}
      />
      <Button look="outlined" icon="edit" label={t('tracks.rename')} onPress={() => setRenaming(true)} />
      <DeleteButton
        label={t('tracks.delete')}
        question={t('tracks.deleteQuestion')}
        text={t('tracks.deleteText', { name })}
        onDelete={() => deleteTrack(id)}
      />
    </Sheet>
  );
}
