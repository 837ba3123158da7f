import { createStore } from 'zustand/vanilla';
import { LOW_VOLUME } from '../../lib/alarms/readiness';
import { alarmVolume } from '../device/volume';
import { createQueue, within } from '../queue';
import { getSpare, putSpare } from '../spareState';

const STATE_NAME = 'volume';
/** A notification waits this long at most for the volume. */
const RAISE_LIMIT_MS = 1000;
const JOB_LIMIT_MS = 5000;

/** The skipper's own alarm volume, while the app has it raised. Undefined until it has been read back. */
export const loudness = createStore<{ raisedFrom?: number | null }>(() => ({}));

const enqueue = createQueue(JOB_LIMIT_MS);

export async function recallVolume() {
  if (loudness.getState().raisedFrom === undefined) {
    const raisedFrom = await getSpare<number>(STATE_NAME);
    loudness.setState((state) => ({ raisedFrom, ...state }));
  }
  return loudness.getState().raisedFrom;
}

function remember(raisedFrom: number | null) {
  loudness.setState({ raisedFrom });
  return putSpare(STATE_NAME, raisedFrom);
}

/** Turns a low alarm volume to full. It never rejects: "Ready for the night" shows a volume that stayed low. */
export const raiseVolume = () =>
  within(
    RAISE_LIMIT_MS,
    enqueue(async () => {
      const level = await alarmVolume.read();
      if (level === null || level >= LOW_VOLUME) return;
      await alarmVolume.set(1);
      await remember((await recallVolume()) ?? level);
    }),
  ).catch(() => {});

/** Puts the volume back, unless the skipper has set another since. */
export const restoreVolume = () =>
  enqueue(async () => {
    const raisedFrom = await recallVolume();
    if (typeof raisedFrom !== 'number') return;
    if ((await alarmVolume.read()) === 1) await alarmVolume.set(raisedFrom);
    await remember(null);
  }).catch(() => {});
