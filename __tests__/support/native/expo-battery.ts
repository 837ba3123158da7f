import { nativeCalls, phone } from '../phone';

const native = nativeCalls();

export const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2 };

/** A 32-bit float, and -1 when unknown. */
export const getBatteryLevelAsync = native('battery.level', () =>
  phone.battery.percent === null ? -1 : Math.fround(phone.battery.percent / 100),
);
export const getBatteryStateAsync = native('battery.state', () =>
  phone.battery.plugged ? BatteryState.CHARGING : BatteryState.UNPLUGGED,
);
export const isBatteryOptimizationEnabledAsync = native(
  'battery.restricted',
  () => phone.os === 'android' && phone.battery.restricted,
);
