import { nativeCalls, phone, VOLUME_STEPS } from '../phone';

if (phone.os !== 'android')
  throw new Error("The package 'react-native-volume-manager' doesn't seem to be linked.");

const native = nativeCalls();
const levelOf = (stream) => Math.fround(phone.volume[stream] / VOLUME_STEPS);

export const getVolume = native('volume.read', () => ({
  volume: levelOf('music'),
  music: levelOf('music'),
  alarm: levelOf('alarm'),
}));

/** Rounds down, and under total silence does nothing and says nothing. */
export const setVolume = native('volume.set', (level, { type = 'music' } = {}) => {
  if (!phone.doNotDisturb) phone.volume[type] = Math.min(VOLUME_STEPS, Math.floor(level * VOLUME_STEPS));
});
