import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writePressure } from '../../i18n/write';
import { writePosition } from '../../lib/geo/notation';
import { positionOf, type LogEntry } from '../../lib/logbook/entry';
import { localClockOf, zoneOf } from '../../lib/logbook/stamp';
import { useUnits } from '../../store/settings';
import { CORNER, SPACE } from '../../theme/sizes';
import { useCardSurface } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { writeMotion, writeWeakness } from './words';

/** The whole of a long note is one tap away. */
const NOTE_LINES = 8;

export function EntryReadings({ entry }: { entry: LogEntry }) {
  const { length, pressure } = useUnits();
  const position = positionOf(entry);
  const moving = !!position || entry.cogDeg !== null || entry.sogKn !== null;
  const readings = inLine(
    moving && writeMotion(entry),
    entry.pressureHpa !== null && writePressure(entry.pressureHpa, pressure),
    writeWeakness(entry.accuracyM, length),
  );
  return (
    <>
      <Text ink={position ? 'text' : 'quiet'}>
        {position ? writePosition(position) : t('logbook.entry.noPosition')}
      </Text>
      {!!readings && <Text kind="hint">{readings}</Text>}
    </>
  );
}

type Props = { entry: LogEntry; onOpen: (entry: LogEntry) => void };

export const EntryRow = memo(function EntryRow({ entry, onOpen }: Props) {
  return (
    <Touchable
      accessibilityHint={t('logbook.entry.edit')}
      onPress={() => onOpen(entry)}
      style={[useCardSurface(), styles.card]}
    >
      <Inline>
        <Text kind="strong">{localClockOf(entry)}</Text>
        <Text kind="hint" style={styles.zone}>
          {zoneOf(entry)}
        </Text>
        {entry.kind === 'mob' && <Chip tone="danger" icon="support" label={t('logbook.entry.mob')} />}
        <Icon name="edit-note" ink="quiet" />
      </Inline>
      <EntryReadings entry={entry} />
      {!!entry.note && <Text numberOfLines={NOTE_LINES}>{entry.note}</Text>}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, padding: SPACE.md, gap: 2, borderRadius: CORNER.readout },
  zone: { flex: 1 },
});
