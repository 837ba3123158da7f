import type { Duty } from '../duty';

export const timerDuty: Duty = { restore: async () => {} };
