import { createStore } from 'zustand/vanilla';
import type { PressureReading } from '../../lib/barometer/reading';

export const barometerState = createStore<{ latest: PressureReading | null }>(() => ({ latest: null }));
