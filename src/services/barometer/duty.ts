import type { Duty } from '../duty';

export const barometerDuty: Duty = { restore: async () => {} };
