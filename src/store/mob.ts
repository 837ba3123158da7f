import { mobState } from '../services/mob/state';
import { mirror } from './mirror';

export const useMob = mirror(mobState);
