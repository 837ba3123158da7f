import { t } from '../../i18n';
import { writeCause } from '../../i18n/write';
import { useFixSupply } from '../../store/position';
import { useRecorder } from '../../store/tracks';
import { Notice } from '../../ui/Notice';
import { LocationNotice } from '../location/LocationNotice';

/** Whatever keeps a track from being recorded. */
export function RecordingNotices() {
  const recording = useRecorder((recorder) => recorder.recording !== null);
  const unsaved = useRecorder((recorder) => recorder.failure);
  const noTask = useFixSupply((supply) => supply.failure);
  return (
    <>
      <LocationNotice />
      {recording && !!unsaved && (
        <Notice tone="danger" text={t('tracks.notSaving', { cause: writeCause(unsaved) })} />
      )}
      {recording && !!noTask && <Notice tone="caution" text={t('tracks.notInBackground')} />}
    </>
  );
}
