import type { Duty } from '../duty';

export const chartsDuty: Duty = { restore: async () => {} };
