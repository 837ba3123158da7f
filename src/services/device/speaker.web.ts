import { Asset } from 'expo-asset';
import type { Sound } from '../../lib/alarms/sounds';
import { LOOPS } from './soundFiles';
import type { Speaker } from './speaker';

// The element itself, because expo-audio drops the promise that says when a browser refuses to play.
const audio = document.body.appendChild(new Audio());
audio.loop = true;

let wanted = false;
let touched = false;

function load(sound: Sound) {
  const { uri } = Asset.fromModule(LOOPS[sound]);
  if (audio.getAttribute('src') !== uri) audio.src = uri;
}

// After a reload a browser plays nothing until it is touched, and Safari only from an element used in that touch.
function unlock() {
  if (wanted) audio.play().catch(() => {});
  else if (!touched) audio.load();
  touched = true;
}
for (const gesture of ['click', 'keydown']) document.addEventListener(gesture, unlock, true);

export const speaker: Speaker = {
  prepare: async (sound) => void (wanted || load(sound)),
  async loop(sound) {
    wanted = true;
    load(sound);
    await audio.play().catch((error: DOMException) => {
      // Only our own stop or change of sound, before this one had begun.
      if (error.name !== 'AbortError') throw error;
    });
  },
  stop() {
    wanted = false;
    audio.pause();
    audio.currentTime = 0;
  },
  awaitsTouch: () => !touched && audio.paused && !navigator.userActivation?.hasBeenActive,
};
