import { Barometer, Pedometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import { SECOND_MS } from '../../lib/units/time';

export type SensorAccess = 'none' | 'unasked' | 'denied' | 'granted';

export type PressureSensor = {
  access: () => Promise<SensorAccess>;
  /** Shows the system's prompt, or its settings once that has been refused. */
  ask: () => Promise<void>;
  /** A few seconds of readings in hPa; none if the sensor stays silent. One burst at a time. */
  burst: () => Promise<number[]>;
};

// Together they stay within the 15 s that Android gives a background job.
const FIRST_VALUE_MS = 10_000;
const BURST_MS = 3000;

async function access(): Promise<SensorAccess> {
  if (!(await Barometer.isAvailableAsync())) return 'none';
  if (Platform.OS !== 'ios') return 'granted';
  // iOS counts the barometer as motion. Only the pedometer reports that permission; the barometer always says yes.
  const { granted, status } = await Pedometer.getPermissionsAsync();
  return granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';
}

export const pressureSensor: PressureSensor = {
  access,
  async ask() {
    await ((await access()) === 'unasked' ? Pedometer.requestPermissionsAsync() : Linking.openSettings());
  },
  // Android drops a standing listener when the screen locks, but serves a new one while the location task runs.
  burst: () =>
    new Promise((resolve) => {
      const values: number[] = [];
      let firstS: number | undefined;
      const subscription = Barometer.addListener(({ pressure, timestamp }) => {
        firstS ??= timestamp;
        // By the sensor's own clock too, since timers may be frozen.
        if ((timestamp - firstS) * SECOND_MS > BURST_MS) return finish();
        if (values.push(pressure) > 1) return;
        clearTimeout(timer);
        timer = setTimeout(finish, BURST_MS);
      });
      let timer = setTimeout(finish, FIRST_VALUE_MS);
      function finish() {
        clearTimeout(timer);
        subscription.remove();
        resolve(values);
      }
    }),
};
