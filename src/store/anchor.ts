import { anchorState } from '../services/anchor/state';
import { mirror } from './mirror';

export const useAnchor = mirror(anchorState);
