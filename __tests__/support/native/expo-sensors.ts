import { phone } from '../phone';
import { osTimeout } from '../timers';

/**
 * What the phone's sensors would measure; null is a phone without that sensor, which is the default.
 * `pressureHpa` may be a function of the time, and `field` is `{ x, y, z }` in µT.
 */
export const sensors = () =>
  (phone.sensors ??= { pressureHpa: null, field: null, motionPermission: 'granted', listening: 0 });

/** Reports only after a delay, and never when `measure` has nothing. */
const sensor = (name, everyMs, measure) => ({
  isAvailableAsync: async () => sensors()[name] !== null,
  // The library says granted whatever the truth.
  requestPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  setUpdateInterval: () => {},
  addListener(listener) {
    sensors().listening += 1;
    let timer = osTimeout(function report() {
      timer = osTimeout(report, everyMs);
      const measured = sensors()[name] !== null && measure();
      // The sensor's clock counts from boot.
      if (measured) listener({ ...measured, timestamp: (Date.now() % 1e9) / 1000 });
    }, everyMs);
    return {
      remove() {
        sensors().listening -= 1;
        clearTimeout(timer);
      },
    };
  },
});

export const Barometer = sensor('pressureHpa', 1000, () => {
  const { pressureHpa, motionPermission } = sensors();
  const withheld =
    phone.os === 'ios' ? motionPermission !== 'granted' : phone.appState !== 'active' && !phone.location.task;
  return !withheld && { pressure: typeof pressureHpa === 'function' ? pressureHpa(Date.now()) : pressureHpa };
});

export const Magnetometer = sensor('field', 200, () => phone.appState === 'active' && sensors().field);

export const Pedometer = {
  async getPermissionsAsync() {
    // On Android this is about a permission that the app blocks.
    const status = phone.os === 'ios' ? sensors().motionPermission : 'denied';
    return { status, granted: status === 'granted' };
  },
  async requestPermissionsAsync() {
    if (sensors().motionPermission === 'undetermined') sensors().motionPermission = 'granted';
    return Pedometer.getPermissionsAsync();
  },
};
