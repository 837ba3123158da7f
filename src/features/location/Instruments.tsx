import { StyleSheet } from 'react-native';
import { useLivePosition } from '../../hooks/useLivePosition';
import { t } from '../../i18n';
import { writeAge, writeNumber } from '../../i18n/write';
import { isFresh, type Fix } from '../../lib/fix/fix';
import { writeBearing, writePosition } from '../../lib/geo/notation';
import { inUnit } from '../../lib/units/measures';
import { useUnits } from '../../store/settings';
import { CORNER, SPACE } from '../../theme/sizes';
import { useCardSurface } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Readout } from '../../ui/Readout';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function PositionStrip({ fix, latest, now }: { fix: Fix | null; latest: Fix | null; now: number }) {
  const shown = fix ?? latest;
  const doubt =
    !fix &&
    latest &&
    (isFresh(latest, now)
      ? t('home.position.weak')
      : t('home.position.old', { age: writeAge(now - latest.t) }));
  return (
    <Stack accessible gap="xs" style={[useCardSurface(), styles.strip]}>
      <Inline wrap style={styles.apart}>
        <Text kind="label">{t('home.position.title')}</Text>
        {!!doubt && <Chip tone="caution" label={doubt} />}
      </Inline>
      {shown ? (
        <Text kind="section" role="none" ink={fix ? 'text' : 'quiet'} selectable style={styles.figures}>
          {writePosition(shown)}
        </Text>
      ) : (
        <Text ink="quiet">{t('home.position.none')}</Text>
      )}
    </Stack>
  );
}

/** Speed, course, accuracy and position. Speed and course are dashes unless the fix is fresh and usable. */
export function Instruments() {
  const live = useLivePosition();
  const { length } = useUnits();
  const { fix, latest, now } = live;
  const accuracyM = latest && isFresh(latest, now) ? latest.accuracyM : null;
  const unknown = t('common.unknown');
  return (
    <Stack gap="sm">
      <Inline>
        <Readout label={t('home.sog')} value={writeNumber(fix?.sogKn, 1)} unit={t('common.unit.kn')} />
        <Readout
          label={t('home.cog')}
          value={fix?.cogDeg == null ? unknown : writeBearing(fix.cogDeg)}
          unit={t('common.unit.true')}
        />
        <Readout
          label={t('home.gps')}
          value={accuracyM === null ? unknown : `±${writeNumber(inUnit(accuracyM, length))}`}
          unit={t(`common.unit.${length}`)}
        />
      </Inline>
      <PositionStrip {...live} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: CORNER.readout, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  apart: { justifyContent: 'space-between' },
  figures: { fontVariant: ['tabular-nums'] },
});
