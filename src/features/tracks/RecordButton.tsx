import { t } from '../../i18n';
import { askForLocation } from '../../services/fixes/supply';
import { startTrack, stopTrack } from '../../services/tracks/recorder';
import { useFixSupply } from '../../store/position';
import { useRecorder } from '../../store/tracks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';
import { writeTrackMiles } from './words';

async function start() {
  if (useFixSupply.getState().access !== 'granted') await askForLocation();
  if (useFixSupply.getState().access === 'granted') await startTrack();
  else toast(t('tracks.needsLocation'), { tone: 'caution' });
}

async function stop() {
  const agreed = await confirm({
    title: t('tracks.stopping.title'),
    yes: t('tracks.stopping.yes'),
    no: t('tracks.stopping.no'),
  });
  const track = agreed && (await stopTrack());
  if (track) toast(t('tracks.saved', { miles: writeTrackMiles(track) }));
}

export function RecordButton() {
  const recording = useRecorder((recorder) => recorder.recording !== null);
  return recording ? (
    <Button grow look="dangerOutlined" icon="stop" label={t('tracks.stop')} onPress={stop} />
  ) : (
    <Button grow icon="fiber-manual-record" label={t('tracks.record')} onPress={start} />
  );
}
