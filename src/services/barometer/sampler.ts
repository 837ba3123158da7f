import { periodOf, READING_INTERVAL_MS, steadyHpa } from '../../lib/barometer/reading';
import { pressureSensor } from '../device/barometer';
import { presence } from '../device/presence';
import { saveReading } from './readings';
import { pressureOutlook, sensorState } from './state';

let triedPeriod: number | undefined;
let sampling = false;
let nextReading: ReturnType<typeof setTimeout> | undefined;

/** A sensor that cannot be asked about is as good as none, and must not stop the app from starting. */
export const checkSensor = async () =>
  sensorState.setState({ access: await pressureSensor.access().catch(() => 'none' as const) });

/** Takes this period's reading, unless that has been done or tried. A failure is shown on the barometer's screen. */
export async function sampleIfDue() {
  const t = Date.now();
  const { latest } = pressureOutlook.getState();
  const done =
    triedPeriod === periodOf(t) || (latest?.source === 'sensor' && periodOf(latest.t) === periodOf(t));
  if (done || sampling || sensorState.getState().access !== 'granted') return;
  [triedPeriod, sampling] = [periodOf(t), true];
  try {
    const hPa = steadyHpa(await pressureSensor.burst());
    if (hPa !== null) await saveReading({ t, hPa, source: 'sensor' });
    sensorState.setState({ silent: hPa === null, failure: null });
  } catch (failure) {
    sensorState.setState({ silent: true, failure });
  } finally {
    sampling = false;
  }
}

/** Timers freeze in the background, where each fix of the location task calls `sampleIfDue` instead. */
function sampleWhileInFront() {
  clearTimeout(nextReading);
  if (!presence.getState().inFront || sensorState.getState().access !== 'granted') return;
  void sampleIfDue();
  nextReading = setTimeout(sampleWhileInFront, READING_INTERVAL_MS - (Date.now() % READING_INTERVAL_MS));
}

/** On coming to the front: the permission may have changed, and a failed reading is worth another try. */
export async function resumeSampling() {
  await checkSensor();
  triedPeriod = undefined;
  sampleWhileInFront();
}

export async function askForSensor() {
  await pressureSensor.ask();
  await resumeSampling();
}
