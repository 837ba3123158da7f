import type { Duty } from '../duty';

export const mobDuty: Duty = { restore: async () => {} };
