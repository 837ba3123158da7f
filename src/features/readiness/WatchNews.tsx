import { useEffect, useState } from 'react';
import { t } from '../../i18n';
import { writeClock, writeMoment } from '../../i18n/write';
import { loudness } from '../../services/alarms/loudness';
import { armWatch, raiseAnchor } from '../../services/anchor/commands';
import { anchorState, hasLapsed, isRealWatch } from '../../services/anchor/state';
import { speaker } from '../../services/device/speaker';
import { useAnchor } from '../../store/anchor';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { writeShare } from './wording';

const sayWhenVolumeIsRaised = () =>
  loudness.subscribe(({ raisedFrom }, before) => {
    if (typeof raisedFrom !== 'number' || before.raisedFrom !== null || !isRealWatch(anchorState.getState()))
      return;
    const text = t('readiness.volumeRaised.text', { from: writeShare(raisedFrom) });
    toast(`${t('readiness.volumeRaised.title')}. ${text}`, { tone: 'accent' });
  });

function sayIfSoundAwaitsTouch() {
  if (isRealWatch(anchorState.getState()) && speaker.awaitsTouch())
    toast(t('readiness.untouched.text'), { tone: 'danger' });
}

/** What the skipper must hear on whichever screen is open: a gap, a watch that has lapsed, and the state of the sound. */
export function WatchNews() {
  useEffect(() => sayWhenVolumeIsRaised(), []);
  useEffect(() => sayIfSoundAwaitsTouch(), []);
  const session = useAnchor((anchor) => (hasLapsed(anchor.session) ? anchor.session : null));
  const watchedT = useAnchor((anchor) => session && anchor.watchedT);
  const gap = useAnchor(
    (anchor) => isRealWatch(anchor) && anchor.events.findLast((event) => event.kind === 'gap'),
  );
  useEffect(() => {
    if (gap)
      toast(t('readiness.gap.news', { from: writeClock(gap.t), until: writeClock(gap.untilT) }), {
        tone: 'caution',
      });
  }, [gap]);
  const [closed, setClosed] = useState(false);
  if (!session || closed) return null;
  return (
    <Sheet title={t('readiness.lapsed.title')} onClose={() => setClosed(true)}>
      <Text>{t('readiness.lapsed.text', { moment: writeMoment(watchedT ?? session.droppedAt) })}</Text>
      <Button label={t('readiness.lapsed.resume')} onPress={() => armWatch(session)} />
      <Button look="outlined" label={t('readiness.lapsed.end')} onPress={raiseAnchor} />
    </Sheet>
  );
}
