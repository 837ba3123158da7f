import type { AlarmVolume } from './volume';

export const alarmVolume: AlarmVolume = { read: async () => null, set: async () => {} };
