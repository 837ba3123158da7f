import { ownPosition } from '../services/fixes/pipeline';
import { fixSupply } from '../services/fixes/supply';
import { mirror } from './mirror';

export const useOwnPosition = mirror(ownPosition);
export const useFixSupply = mirror(fixSupply);
