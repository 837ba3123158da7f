import { parse } from 'node:path';
import { loopIsAudible, nativeCalls, phone } from '../phone';
import { osTimeout } from '../timers';

const SESSION_ENDS_MS = 100;
const native = nativeCalls();
const sync = (name, call) => native(name, call, { sync: true });

/** A field that is left out goes back to its default. */
export const setAudioModeAsync = native('audio.mode', (mode) => void (phone.audioMode = mode));

export const createAudioPlayer = sync('audio.create', (source, { keepAudioSessionActive } = {}) => {
  const listeners = [];
  const tell = (status) => listeners.forEach((listener) => listener({ error: null, ...status }));
  const player = {
    sound: parse(source).name,
    playing: false,
    play: sync('audio.play', () => {
      const { shouldPlayInBackground, interruptionMode } = phone.audioMode ?? {};
      if (
        phone.appState === 'background' &&
        !(shouldPlayInBackground && interruptionMode === 'mixWithOthers')
      )
        throw new Error('Session activation failed');
      if (player.failed || player.playing) return;
      if (loopIsAudible()) phone.heard.push({ t: Date.now(), sound: player.sound, by: 'loop' });
      player.playing = true;
      void Promise.resolve().then(() => player.playing && tell({ playing: true }));
    }),
    pause: sync('audio.pause', () => {
      player.playing = false;
      // iOS then ends the audio session, which stops a player that has only just been started.
      if (phone.os === 'ios' && !keepAudioSessionActive)
        osTimeout(() => phone.players.forEach((other) => (other.playing = false)), SESSION_ENDS_MS);
    }),
    remove: () => {},
    release: () => void phone.players.delete(player),
    addListener: (_, listener) => void listeners.push(listener),
    /** The system pauses it, as when a headset drops. */
    interrupt({ tellsApp = true } = {}) {
      player.playing = false;
      if (tellsApp) tell({ playing: false });
    },
    /** It gives up for good, and `play` goes on saying nothing. */
    fail() {
      Object.assign(player, { playing: false, failed: true });
      tell({ playing: false, error: 'Source error' });
    },
  };
  phone.players.add(player);
  return player;
});
