import type { Duty } from '../duty';

export const trackDuty: Duty = { restore: async () => {} };
