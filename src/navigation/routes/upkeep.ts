import type { Routes } from '../route';

export const upkeepRoutes = {} satisfies Routes;
