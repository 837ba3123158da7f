import { settings } from '../services/settings';
import { mirror } from './mirror';

export const useSettings = mirror(settings);
export const useUnits = () => useSettings((state) => state.units);
