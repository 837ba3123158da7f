import { createStore } from 'zustand/vanilla';
import { NO_OUTLOOK, type Outlook } from '../../lib/barometer/outlook';
import type { SensorAccess } from '../device/barometer';

export const pressureOutlook = createStore<Outlook>(() => NO_OUTLOOK);

export const sensorState = createStore<{
  /** Null until the system has been asked. */
  access: SensorAccess | null;
  /** Whether the last try brought no value, and what it failed with, if anything. */
  silent: boolean;
  failure: unknown;
}>(() => ({ access: null, silent: false, failure: null }));
