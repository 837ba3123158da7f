import type { Tackle } from '../../lib/anchor/ground';
import type { LatLon } from '../../lib/geo/sphere';

/** The favourite port's height of tide now; null with no favourite, or until it is known. */
export function useTidePrefill(): { heightM: number; portName: string } | null {
  return null;
}

/** `source` names the port and its distance. A `flagged` line is a poor scope or a grounding. */
export type AnchorTide = { source: string; lines: { text: string; flagged: boolean }[] };

/** The coming 12 hours at anchor, for a depth sounded at `soundedAt`. Null with no sounding or no port near. */
export function useAnchorTide(
  _at: LatLon | null,
  _tackle: Tackle | null,
  _soundedAt: number | null,
): AnchorTide | null {
  return null;
}
