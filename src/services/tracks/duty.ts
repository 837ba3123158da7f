import type { Duty } from '../duty';
import { addToTrack, recorder, restoreRecording } from './recorder';
import { sweepTracks } from './saved';

export const trackDuty: Duty = {
  restore: restoreRecording,
  wantsFixes: () => recorder.getState().recording !== null,
  onFix: async (fix, source) => (source === 'practice' ? undefined : addToTrack(fix)),
  onReturn: async () => sweepTracks(),
};
