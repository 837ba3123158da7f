import * as ExpoBattery from 'expo-battery';
import { Platform } from 'react-native';
import type { Charge } from '../../lib/alarms/battery';

export type Battery = {
  /** Null if the device does not say. */
  charge: () => Promise<Charge | null>;
  /** Whether the OS may hold the app back to save power. Null where there is no such setting. */
  restricted: () => Promise<boolean | null>;
};

export const battery: Battery = {
  async charge() {
    const { UNKNOWN, UNPLUGGED } = ExpoBattery.BatteryState;
    const [level, state] = await Promise.all([
      ExpoBattery.getBatteryLevelAsync(),
      ExpoBattery.getBatteryStateAsync(),
    ]);
    // The level is a 32-bit float, in which 10% is a little more than 0.1.
    return level < 0 || state === UNKNOWN
      ? null
      : { percent: Math.round(level * 100), plugged: state !== UNPLUGGED };
  },
  restricted: async () =>
    Platform.OS === 'android' ? ExpoBattery.isBatteryOptimizationEnabledAsync() : null,
};
