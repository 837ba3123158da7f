import { createStore } from 'zustand/vanilla';
import type { Incident } from '../../lib/mob/incident';

export const mobState = createStore<{
  incident: Incident | null;
  /** The incident goes on behind the other screens. */
  putAway: boolean;
  /** The last write failed, and the incident goes on from memory. */
  unsaved: boolean;
}>(() => ({ incident: null, putAway: false, unsaved: false }));
