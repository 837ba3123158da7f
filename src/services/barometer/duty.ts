import type { Duty } from '../duty';
import { storageState } from '../restore';
import { settings } from '../settings';
import { restoreOutlook, reviewPressure } from './readings';
import { checkSensor, resumeSampling, sampleIfDue } from './sampler';
import { sensorState } from './state';

// A new threshold applies to the readings in hand. Should that fail, the next reading applies it.
settings.subscribe((now, before) => {
  if (now.stormDropHpa !== before.stormDropHpa && storageState.getState().restored)
    reviewPressure().catch(() => {});
});

export const barometerDuty: Duty = {
  restore: async () => void (await Promise.all([restoreOutlook(), checkSensor()])),
  wantsFixes: () => settings.getState().stormWatch && sensorState.getState().access !== 'none',
  onFix: sampleIfDue,
  onReturn: resumeSampling,
};
