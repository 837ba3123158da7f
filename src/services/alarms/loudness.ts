import { createStore } from 'zustand/vanilla';
import { LOW_VOLUME } from '../../lib/alarms/readiness';
import { alarmVolume, mediaVolume, type Volume } from '../device/volume';
import { createQueue, within } from '../queue';
import { getSpare, putSpare } from '../spareState';

/** A notification waits this long at most for the volume. */
const RAISE_LIMIT_MS = 1000;
const JOB_LIMIT_MS = 5000;

function keeperOf(volume: Volume, stateName: string) {
  /** The skipper's own level, while the app has it raised. Undefined until it has been read back. */
  const state = createStore<{ raisedFrom?: number | null }>(() => ({}));
  const enqueue = createQueue(JOB_LIMIT_MS);

  async function recall() {
    if (state.getState().raisedFrom === undefined) {
      const raisedFrom = await getSpare<number>(stateName);
      state.setState((known) => ({ raisedFrom, ...known }));
    }
    return state.getState().raisedFrom;
  }

  function remember(raisedFrom: number | null) {
    state.setState({ raisedFrom });
    return putSpare(stateName, raisedFrom);
  }

  /** Turns a low volume to full. It never rejects: "Ready for the night" shows one that stayed low. */
  const raise = () =>
    within(
      RAISE_LIMIT_MS,
      enqueue(async () => {
        const level = await volume.read();
        if (level === null || level >= LOW_VOLUME) return;
        await volume.set(1);
        await remember((await recall()) ?? level);
      }),
    ).catch(() => {});

  /** Puts the volume back, unless the skipper has set another since. */
  const restore = () =>
    enqueue(async () => {
      const raisedFrom = await recall();
      if (typeof raisedFrom !== 'number') return;
      if ((await volume.read()) === 1) await volume.set(raisedFrom);
      await remember(null);
    }).catch(() => {});

  return { state, recall, raise, restore };
}

export const {
  state: loudness,
  recall: recallVolume,
  raise: raiseVolume,
  restore: restoreVolume,
} = keeperOf(alarmVolume, 'volume');

/** Android plays the loop on the media volume, and with notifications denied the loop is all there is. */
export const { raise: raiseLoopVolume, restore: restoreLoopVolume } = keeperOf(mediaVolume, 'mediaVolume');
