import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import { writeMoment } from '../../i18n/write';
import { FRESH_MS, isFresh, type Fix } from '../../lib/fix/fix';
import {
  endRecording,
  newRecording,
  recordFix,
  type Recording,
  type RecordingStep,
} from '../../lib/tracks/recording';
import { readRecording, writeRecording } from '../db/tracks';
import { ownPosition } from '../fixes/pipeline';
import { refreshFixSupply } from '../fixes/supply';
import { newId } from '../newId';
import { createQueue } from '../queue';

const STEP_LIMIT_MS = 12_000;

/** `failure` is why the last fix could not be saved. */
export const recorder = createStore<{ recording: Recording | null; failure: unknown }>(() => ({
  recording: null,
  failure: null,
}));

const enqueue = createQueue(STEP_LIMIT_MS);

/** Memory follows storage, so a failed write leaves a gap and never a track that disagrees with its points. */
const commit = (stepFrom: (running: Recording | null) => RecordingStep | null) =>
  enqueue(async () => {
    const before = recorder.getState().recording;
    const step = stepFrom(before);
    if (!step) return null;
    await writeRecording(step, before?.line);
    const { recording } = step;
    recorder.setState({ recording: recording.track.state === 'saved' ? null : recording, failure: null });
    return recording.track;
  });

export const restoreRecording = async () => recorder.setState({ recording: await readRecording() });

export async function addToTrack(fix: Fix) {
  await commit((running) =>
    running && fix.t >= running.track.startedAt - FRESH_MS ? recordFix(running, fix) : null,
  ).catch((failure: unknown) => recorder.setState({ failure }));
}

export async function startTrack() {
  const now = Date.now();
  const recording = newRecording(newId(), t('tracks.usualName', { moment: writeMoment(now) }), now);
  await commit((running) => (running ? null : { recording, believed: [] }));
  const here = ownPosition.getState().latestUsable;
  if (here && isFresh(here, now)) await addToTrack(here);
  await refreshFixSupply();
}

/** Gives the saved track, or null if none was being recorded. */
export async function stopTrack() {
  const track = await commit((running) => running && endRecording(running, Date.now()));
  await refreshFixSupply();
  return track;
}
