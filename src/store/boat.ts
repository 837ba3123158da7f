import { boatState } from '../services/boat';
import { mirror } from './mirror';

const useBoatState = mirror(boatState);
export const useBoat = () => useBoatState((state) => state.boat);
