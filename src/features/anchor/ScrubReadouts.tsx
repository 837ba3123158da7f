import { t } from '../../i18n';
import { Readout } from '../../ui/Readout';
import { Inline } from '../../ui/Stack';
import type { Moment } from './useScrub';

/** Takes the place of the dock's tiles while the strip is scrubbed, so that nothing on the chart has to move. */
export function ScrubReadouts({ moment }: { moment: Moment }) {
  const unit = t(moment.known ? 'anchor.trail.then' : 'anchor.trail.unknown');
  return (
    <Inline>
      <Readout
        ink="caution"
        label={t('anchor.trail.time')}
        value={moment.time}
        unit={t('anchor.trail.past')}
      />
      <Readout ink="caution" label={t('anchor.watch.distance')} value={moment.distance} unit={unit} />
      <Readout ink="caution" label={t('anchor.watch.bearing')} value={moment.bearing} unit={unit} />
    </Inline>
  );
}
