import type { Viewer } from './viewer';

export const viewer: Viewer = { show: async (uri) => window.open(uri) !== null };
