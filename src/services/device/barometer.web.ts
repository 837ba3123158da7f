import type { PressureSensor } from './barometer';

/** No browser offers a barometer, so readings are entered by hand. */
export const pressureSensor: PressureSensor = {
  access: async () => 'none',
  ask: async () => {},
  burst: async () => [],
};
