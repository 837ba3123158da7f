import { parse } from 'node:path';
import { loopIsAudible, nativeCalls, phone } from '../phone';

const native = nativeCalls();
const sync = (name, call) => native(name, call, { sync: true });

/** A field that is left out goes back to its default. */
export const setAudioModeAsync = native('audio.mode', (mode) => void (phone.audioMode = mode));

export const createAudioPlayer = sync('audio.create', (source) => {
  const listeners = [];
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
      if (!player.playing && loopIsAudible())
        phone.heard.push({ t: Date.now(), sound: player.sound, by: 'loop' });
      player.playing = true;
    }),
    pause: sync('audio.pause', () => void (player.playing = false)),
    remove: () => void phone.players.delete(player),
    addListener: (_, listener) => void listeners.push(listener),
    /** The system pauses it, as when a headset drops. */
    interrupt({ tellsApp = true } = {}) {
      player.playing = false;
      if (tellsApp) listeners.forEach((listener) => listener({ playing: false }));
    },
  };
  phone.players.add(player);
  return player;
});
