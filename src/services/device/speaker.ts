import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { Sound } from '../../lib/alarms/sounds';
import { LOOPS } from './soundFiles';

export type Speaker = {
  /** One loop at a time. Calling it again revives a loop that the system has paused. */
  loop: (sound: Sound) => Promise<void>;
  stop: () => void;
};

let current: { sound: Sound; player: AudioPlayer } | undefined;

export const speaker: Speaker = {
  async loop(sound) {
    // All three each time: a field left out is reset, and only a mixing session may start in the background.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    if (current?.sound !== sound) speaker.stop();
    const { player } = (current ??= { sound, player: createAudioPlayer(LOOPS[sound]) });
    player.loop = true;
    player.volume = 1;
    player.play();
  },
  stop() {
    current?.player.pause();
    current?.player.remove();
    current = undefined;
  },
};
