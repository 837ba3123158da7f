import type { Sound } from '../../lib/alarms/sounds';

export const LOOPS: Record<Sound, number> = {
  foghorn: require('../../../assets/sounds/loops/foghorn.wav'),
  bell: require('../../../assets/sounds/loops/bell.wav'),
  klaxon: require('../../../assets/sounds/loops/klaxon.wav'),
  warble: require('../../../assets/sounds/loops/warble.wav'),
  pips: require('../../../assets/sounds/loops/pips.wav'),
  chime: require('../../../assets/sounds/loops/chime.wav'),
};
