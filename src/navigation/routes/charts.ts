import type { Routes } from '../route';

export const chartsRoutes = {} satisfies Routes;
