import { Asset } from 'expo-asset';
import { LOOPS } from './soundFiles';
import type { Speaker } from './speaker';

// The element itself, because expo-audio drops the promise that says when a browser refuses to play.
const audio = document.body.appendChild(new Audio());
audio.loop = true;

export const speaker: Speaker = {
  async loop(sound) {
    const { uri } = Asset.fromModule(LOOPS[sound]);
    if (audio.getAttribute('src') !== uri) audio.src = uri;
    await audio.play();
  },
  stop() {
    audio.pause();
    audio.currentTime = 0;
  },
};
