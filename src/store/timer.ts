import { timerDial } from '../services/timer/state';
import { mirror } from './mirror';

export const useTimerDial = mirror(timerDial);
