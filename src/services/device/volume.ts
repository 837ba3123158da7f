import { Platform } from 'react-native';

/** Android's alarm stream, from 0 to 1. */
export type AlarmVolume = {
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

export const alarmVolume: AlarmVolume = {
  async read() {
    if (Platform.OS !== 'android') return null;
    // The native module gives every stream, though the types name only one.
    const levels: { volume: number; alarm?: number } = await library().getVolume();
    return levels.alarm ?? null;
  },
  set: async (level) => library().setVolume(level + ROUNDING, { type: 'alarm' }),
};
