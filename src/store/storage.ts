import { writeCounts } from '../services/db/connection';
import { storageState } from '../services/restore';
import { mirror } from './mirror';

export const useStorageState = mirror(storageState);
export const useWriteCounts = mirror(writeCounts);
