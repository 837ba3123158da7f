import { Platform } from 'react-native';

/** One of Android's streams, from 0 to 1. */
export type Volume = {
  /** Null where an app cannot read it. */
  read: () => Promise<number | null>;
  /** It may be refused without a word, so read it back. */
  set: (level: number) => Promise<void>;
};

/** The library rounds a level down to a whole step, and 3/7 of seven steps would come out as two. */
const ROUNDING = 0.001;

// Not linked on iOS, where it would put the app under the mute switch; and unlinked, it throws on import.
const library = () =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('react-native-volume-manager') as typeof import('react-native-volume-manager');

const volumeOf = (type: 'alarm' | 'music'): Volume => ({
  async read() {
    if (Platform.OS !== 'android') return null;
    // The native module gives every stream, though the types name only one.
    const levels: { volume: number; alarm?: number; music?: number } = await library().getVolume();
    return levels[type] ?? null;
  },
  set: async (level) => library().setVolume(level + ROUNDING, { type }),
});

export const alarmVolume = volumeOf('alarm');
export const mediaVolume = volumeOf('music');
