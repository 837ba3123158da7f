import type { Routes } from '../route';

export const tidesRoutes = {} satisfies Routes;
