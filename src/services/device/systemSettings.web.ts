import type { OpenSettings } from './systemSettings';

export const openSystemSettings: OpenSettings = null;
