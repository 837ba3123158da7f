import { t } from '../../i18n';
import { writeLength, writeNumber } from '../../i18n/write';
import { isFresh, isUsable } from '../../lib/fix/fix';
import { writeBearing } from '../../lib/geo/notation';
import { inUnit } from '../../lib/units/measures';
import { useAnchor } from '../../store/anchor';
import { useUnits } from '../../store/settings';
import { Readout } from '../../ui/Readout';
import { Inline } from '../../ui/Stack';
import { useWatchStatus } from './useWatchStatus';

export function GpsReadout() {
  const { now } = useWatchStatus();
  const fix = useAnchor((state) => state.fix);
  const unit = useUnits().length;
  const fresh = fix && isFresh(fix, now) ? fix : null;
  const quality = fresh ? (isUsable(fresh) ? 'good' : 'weak') : 'none';
  return (
    <Readout
      label={t('anchor.watch.gps')}
      value={fresh ? `±${writeNumber(inUnit(fresh.accuracyM, unit))}` : t('common.unknown')}
      unit={t(`anchor.watch.quality.${quality}`, { unit: t(`common.unit.${unit}`) })}
      ink={quality === 'good' ? 'text' : 'caution'}
    />
  );
}

type Props = { radiusM: number };

export function DistanceReadout({ radiusM }: Props) {
  const { lying } = useWatchStatus();
  const unit = useUnits().length;
  return (
    <Readout
      label={t('anchor.watch.distance')}
      value={writeLength(lying?.distanceM, unit)}
      unit={t('anchor.watch.of', { radius: writeLength(radiusM, unit, 1) })}
      ink={lying && lying.distanceM > radiusM ? 'danger' : 'text'}
    />
  );
}

export function WatchReadouts({ radiusM }: Props) {
  const { lying } = useWatchStatus();
  return (
    <Inline>
      <DistanceReadout radiusM={radiusM} />
      <Readout
        label={t('anchor.watch.bearing')}
        value={lying ? writeBearing(lying.toAnchorDeg) : t('common.unknown')}
        unit={t('anchor.watch.toAnchor')}
      />
      <GpsReadout />
    </Inline>
  );
}
