import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import attempt from 'lodash/attempt';
import throttle from 'lodash/throttle';
import type { Sound } from '../../lib/alarms/sounds';
import { SECOND_MS } from '../../lib/units/time';
import { LOOPS } from './soundFiles';

export type Speaker = {
  /** Loads a sound ahead of need, unless one is playing. A player may fail after this has returned. */
  prepare: (sound: Sound, onLateFailure: () => void) => Promise<void>;
  /** One loop at a time. Calling it again revives a loop that the system has paused. */
  loop: (sound: Sound) => Promise<void>;
  stop: () => void;
  /** True while a browser would refuse to play, because the page has not been touched. */
  awaitsTouch: () => boolean;
};

let loaded: { sound: Sound; player: AudioPlayer } | undefined;
let wanted: Sound | undefined;
/** Why a player gave up, until another is heard from. `play` itself never says. */
let failure: string | null = null;
let tellOfFailure: (() => void) | undefined;

// All three each time: a field left out is reset, and only a mixing session may start in the background.
const setMode = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });

function unload() {
  const player = loaded?.player;
  loaded = undefined;
  attempt(() => player?.pause());
  attempt(() => player?.remove());
  // `remove` only takes it off a list, and leaves its decoder to the garbage collector.
  attempt(() => player?.release());
}

function load(sound: Sound) {
  if (loaded?.sound === sound) return loaded.player;
  unload();
  // Otherwise iOS ends the audio session 0.1 s after a pause, under the next sound if that is still loading.
  const player = createAudioPlayer(LOOPS[sound], { keepAudioSessionActive: true });
  loaded = { sound, player };
  player.loop = true;
  player.addListener('playbackStatusUpdate', ({ playing, error }) => {
    if (loaded?.player !== player) return;
    if (error || playing) failure = error;
    // A player that has failed never plays again.
    if (error) unload();
    if (error && !wanted) tellOfFailure?.();
    // iOS pauses when a headset drops or a call comes, and may never resume.
    if (error || !playing) revive();
  });
  return player;
}

/** Plays what is wanted by now, which after a slow call may be nothing. */
function play() {
  if (!wanted) return;
  try {
    const player = load(wanted);
    player.volume = 1;
    player.play();
  } catch (error) {
    unload();
    throw error;
  }
}

const revive = throttle(() => void attempt(play), SECOND_MS);

export const speaker: Speaker = {
  async prepare(sound, onLateFailure) {
    tellOfFailure = onLateFailure;
    await setMode();
    load(wanted ?? sound);
  },
  async loop(sound) {
    wanted = sound;
    await setMode().finally(play);
    if (failure) throw new Error(failure);
  },
  stop() {
    wanted = undefined;
    unload();
  },
  awaitsTouch: () => false,
};
