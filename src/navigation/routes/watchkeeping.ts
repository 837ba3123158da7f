import type { Routes } from '../route';

export const watchkeepingRoutes = {} satisfies Routes;
