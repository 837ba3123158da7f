import { pressureOutlook, sensorState } from '../services/barometer/state';
import { mirror } from './mirror';

export const usePressureOutlook = mirror(pressureOutlook);
export const useSensorState = mirror(sensorState);
