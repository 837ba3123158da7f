import { t } from '../../i18n';
import { writeLength, writeNumber, writeSpan, writeWind } from '../../i18n/write';
import type { AlarmKind } from '../../lib/alarms/board';
import type { AnchorSession } from '../../lib/anchor/session';
import { useAnchor } from '../../store/anchor';
import { useUnits } from '../../store/settings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Readout } from '../../ui/Readout';
import { Inline } from '../../ui/Stack';
import { SeaChart } from '../charts/SeaChart';
import { useRangOnJump } from './jumpOffer';
import { useWatchExits } from './useWatchExits';
import { useWatchScene } from './useWatchScene';
import { useWatchStatus } from './useWatchStatus';
import { DistanceReadout, GpsReadout } from './WatchReadouts';

/** Why it rang, in a skipper's words; null when the watch can add nothing to the alarm's own. */
export function useAlarmReason(kind: AlarmKind) {
  const { lying, now } = useWatchStatus();
  const { session, watch } = useAnchor();
  const unit = useUnits().length;
  if (!session || !watch) return null;
  if (kind === 'gpsLost') return t('anchor.alarm.lost', { span: writeSpan(now - watch.usableT) });
  if (kind === 'creep' && watch.creep) {
    const { beyondM, towardDeg, sinceT } = watch.creep;
    return t('anchor.alarm.creep', {
      distance: writeLength(beyondM, unit),
      wind: writeWind(towardDeg),
      span: writeSpan(watch.lastT - sinceT),
    });
  }
  if (!lying) return null;
  const wind = writeWind(lying.toAnchorDeg + 180);
  const outsideM = lying.distanceM - session.radiusM;
  if (kind === 'sector')
    return t('anchor.alarm.sector', { distance: writeLength(lying.distanceM, unit), wind });
  if (kind !== 'drag') return null;
  return outsideM > 0
    ? t('anchor.alarm.outside', { distance: writeLength(outsideM, unit, outsideM < 1 ? 1 : 0), wind })
    : t('anchor.alarm.backInside');
}

/** The last ten minutes. */
export function AlarmChart({ session }: { session: AnchorSession }) {
  const { scene, points } = useWatchScene(session, 0);
  return <SeaChart still scene={scene} framing={{ key: 'alarm', points }} />;
}

export function AlarmFigures({ session, kind }: { session: AnchorSession; kind: AlarmKind }) {
  const { lying } = useWatchStatus();
  const jumped = useRangOnJump() && (kind === 'drag' || kind === 'sector');
  return (
    <>
      {jumped && <Notice tone="caution" text={t('anchor.alarm.jump')} />}
      <Inline>
        <DistanceReadout radiusM={session.radiusM} />
        <Readout
          label={t('anchor.alarm.speed')}
          value={writeNumber(lying?.fix.sogKn, 1)}
          unit={t('common.unit.kn')}
        />
        <GpsReadout />
      </Inline>
    </>
  );
}

export function AlarmExits({ practice }: { practice: boolean }) {
  const { raise, reAnchor } = useWatchExits();
  return (
    <Inline align="stretch">
      <Button grow look="outlined" label={t('anchor.watch.reAnchor')} onPress={reAnchor} />
      <Button
        grow
        look="outlined"
        label={t(practice ? 'anchor.practice.end' : 'anchor.alarm.end')}
        onPress={raise}
      />
    </Inline>
  );
}
