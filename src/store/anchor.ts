import { practiceState } from '../services/anchor/practice';
import { anchorState } from '../services/anchor/state';
import { trailState } from '../services/anchor/trail';
import { mirror } from './mirror';

export const useAnchor = mirror(anchorState);
export const useArmedSession = () => useAnchor((state) => (state.watch ? state.session : null));
export const useTrailState = mirror(trailState);
export const usePractice = mirror(practiceState);
