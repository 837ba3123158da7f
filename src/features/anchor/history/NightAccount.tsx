import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import * as z from 'zod/mini';
import { t } from '../../../i18n';
import { writeLength, writeMoment, writeSpan } from '../../../i18n/write';
import { accountOf, withLastGap } from '../../../lib/anchor/account';
import { anchorOf } from '../../../lib/anchor/ground';
import { writePosition } from '../../../lib/geo/notation';
import { crumbsOf } from '../../../lib/trail/trail';
import { shareAsGpx, shareForReplay } from '../../../services/anchor/history';
import type { Stay } from '../../../services/anchor/trail';
import { deleteSession, writeSessionNote } from '../../../services/db/anchor';
import { useUnits } from '../../../store/settings';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ChartFrame } from '../../../ui/ChartFrame';
import { Chip } from '../../../ui/Chip';
import { DeleteButton } from '../../../ui/DeleteButton';
import { FormSheet } from '../../../ui/form/FormSheet';
import { NOTE_CHARS, optionalText } from '../../../ui/form/rules';
import { TextField } from '../../../ui/form/TextField';
import { Readout } from '../../../ui/Readout';
import { Row } from '../../../ui/Row';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SeaChart } from '../../charts/SeaChart';
import { DistanceStrip } from '../DistanceStrip';
import { EventLog } from '../EventLog';
import { anchorScene, layered, limitScene, rimOf } from '../scene/groundScene';
import { trailScene, WHOLE_TRAIL } from '../scene/trailScene';
import { ScrubReadouts } from '../ScrubReadouts';
import { useScrub } from '../useScrub';

const noteSchema = z.object({ note: optionalText(NOTE_CHARS) });

export function NightAccount({ stay }: { stay: Stay }) {
  const { session, trail } = stay;
  const navigation = useNavigation();
  const unit = useUnits().length;
  const scrub = useScrub(stay);
  const [noting, setNoting] = useState(false);
  const crumbs = crumbsOf(trail.bands);
  const events = withLastGap(session, stay.events, crumbs.at(-1)?.t);
  const endT = session.endedAt ?? trail.lastT;
  const { watchedMs, unwatchedMs, gaps, alarms } = accountOf(session, events, endT);
  const anchor = anchorOf(session);

  async function remove() {
    await deleteSession(session.id);
    navigation.goBack();
  }

  const scene = layered(
    limitScene(session, unit, 'accent'),
    trailScene(trail, WHOLE_TRAIL),
    anchorScene(anchor),
    scrub.scene,
  );
  const chart = (
    <SeaChart
      scene={scene}
      framing={{ key: session.id, points: [...rimOf(anchor, session.radiusM), ...crumbs] }}
    >
      <Chip icon="history" label={writeMoment(session.droppedAt)} />
    </SeaChart>
  );
  return (
    <ChartFrame chart={chart}>
      <DistanceStrip {...stay} window={WHOLE_TRAIL} untilT={endT} heightDp={72} scrub={scrub} />
      {scrub.moment ? (
        <ScrubReadouts moment={scrub.moment} />
      ) : (
        <Inline>
          <Readout
            label={t('anchor.history.furthest')}
            value={writeLength(session.furthestM || null, unit)}
            unit={t('anchor.watch.of', { radius: writeLength(session.radiusM, unit, 1) })}
          />
          <Readout
            label={t('anchor.history.alarms')}
            value={String(alarms)}
            unit={t('anchor.history.alarmsOf')}
          />
          <Readout
            label={t('anchor.history.gaps')}
            value={String(gaps)}
            unit={gaps ? writeSpan(unwatchedMs) : t('anchor.history.noGaps')}
          />
        </Inline>
      )}
      <RowCard>
        <Row
          icon="schedule"
          label={t('anchor.history.watched', { span: writeSpan(watchedMs) })}
          summary={writePosition(anchor)}
        />
        <Row
          icon="edit-note"
          label={t(session.note ? 'anchor.history.note' : 'anchor.history.addNote')}
          summary={session.note}
          onPress={() => setNoting(true)}
        />
      </RowCard>
      <Text kind="label">{t('anchor.watch.log')}</Text>
      <EventLog armedAt={session.armedAt} events={events} />
      <Inline align="stretch">
        <Button grow look="outlined" label={t('anchor.history.gpx')} onPress={() => shareAsGpx(session)} />
        <Button
          grow
          look="outlined"
          label={t('anchor.history.replay')}
          onPress={() => shareForReplay(session)}
        />
      </Inline>
      <DeleteButton
        label={t('anchor.history.delete')}
        question={t('anchor.history.deleteQuestion')}
        text={t('anchor.history.deleteText')}
        onDelete={remove}
      />
      {noting && (
        <FormSheet
          title={t('anchor.history.one')}
          schema={noteSchema}
          initial={{ note: session.note }}
          onSave={({ note }) => writeSessionNote(session.id, note)}
          onClose={() => setNoting(false)}
        >
          {(form) => (
            <TextField
              multiline
              label={t('anchor.history.note')}
              hint={t('anchor.history.noteHint')}
              {...form.field('note')}
            />
          )}
        </FormSheet>
      )}
    </ChartFrame>
  );
}
