import { recorder } from '../services/tracks/recorder';
import { mirror } from './mirror';

export const useRecorder = mirror(recorder);
