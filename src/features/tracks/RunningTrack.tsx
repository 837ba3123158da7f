import { useLivePosition } from '../../hooks/useLivePosition';
import type { Track } from '../../lib/tracks/track';
import { Notice } from '../../ui/Notice';
import { recordingFlag } from './words';

export function RunningTrack({ track }: { track: Track }) {
  const { tone, label } = recordingFlag(track, useLivePosition().fix !== null);
  return <Notice tone={tone} title={label} text={track.name} />;
}
