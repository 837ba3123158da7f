import type { Volume } from './volume';

export const alarmVolume: Volume = { read: async () => null, set: async () => {} };
export const mediaVolume = alarmVolume;
