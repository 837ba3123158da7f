import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { headingInField, headingOf, type Heading } from '../../lib/mob/heading';

/** Reports null while the compass cannot be trusted; gives the function that stops it. */
export type WatchHeading = (report: (heading: Heading | null) => void) => () => void;

type Listening = Promise<{ remove: () => void } | undefined>;

const FIELD_INTERVAL_MS = 200;

const stop = (listening: Listening) => void listening.then((listener) => listener?.remove());

/** The system's heading is tilt-corrected but needs location, so the bare magnetometer serves until it speaks. */
export const watchHeading: WatchHeading = (report) => {
  let source: 'field' | 'system' | 'stopped' = 'field';

  async function listenToField() {
    if (!(await Magnetometer.isAvailableAsync())) return;
    Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
    return Magnetometer.addListener((field) => source === 'field' && report(headingInField(field)));
  }
  const listenToSystem = async () =>
    watchHeadingAsync((reported) => {
      if (source === 'stopped') return;
      if (source === 'field') stop(field);
      source = 'system';
      report(headingOf(reported, Platform.OS));
    });

  // Either may be refused. The screen then says what it goes by instead.
  const field = listenToField().catch(() => undefined);
  const system = listenToSystem().catch(() => undefined);
  return () => {
    if (source === 'field') stop(field);
    source = 'stopped';
    stop(system);
  };
};
