import { useRef } from 'react';
import { useLivePosition } from '../../hooks/useLivePosition';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writePosition } from '../../lib/geo/notation';
import { freshFix, type LogEntry } from '../../lib/logbook/entry';
import { localClockOf } from '../../lib/logbook/stamp';
import { SECOND_MS } from '../../lib/units/time';
import { writeEntry } from '../../services/db/logbook';
import { entryNow } from '../../services/logbook/entries';
import { useUnits } from '../../store/settings';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { writeWeakness } from './words';

/** A save is over long before the second half of a double tap lands. */
const DOUBLE_TAP_MS = SECOND_MS;

function PositionToLog() {
  const { fix: latestUsable, latest, now } = useLivePosition();
  const { length } = useUnits();
  const fix = freshFix({ latestUsable, latest }, now);
  return (
    <Text kind="hint" centred ink={latestUsable ? 'quiet' : 'caution'}>
      {fix ? inLine(writePosition(fix), writeWeakness(fix.accuracyM, length)) : t('logbook.entry.noFix')}
    </Text>
  );
}

type Props = { passageId: string; onNote: (draft: LogEntry) => void; onLogged: () => void };

export function LogButtons({ passageId, onNote, onLogged }: Props) {
  const loggedT = useRef(-Infinity);
  async function logNow() {
    const entry = entryNow(passageId, 'position');
    if (entry.lat === null) return onNote(entry);
    if (Math.abs(entry.t - loggedT.current) < DOUBLE_TAP_MS) return;
    await writeEntry(entry);
    loggedT.current = entry.t;
    toast(t('logbook.entry.logged', { time: localClockOf(entry) }));
    onLogged();
  }
  return (
    <>
      <PositionToLog />
      <Inline align="stretch">
        <Button
          look="outlined"
          label={t('logbook.entry.addNote')}
          onPress={() => onNote(entryNow(passageId, 'note'))}
        />
        <Button grow huge icon="add-location-alt" label={t('logbook.entry.logNow')} onPress={logNow} />
      </Inline>
    </>
  );
}
