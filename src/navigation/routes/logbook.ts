import type { Routes } from '../route';

export const logbookRoutes = {} satisfies Routes;
