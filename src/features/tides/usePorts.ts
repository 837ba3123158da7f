import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { writeCause } from '../../i18n/write';
import type { Port } from '../../lib/tides/port';
import { findPort, listPorts } from '../../services/tides/ports';
import { useSettings } from '../../store/settings';
import { UTC } from './words';

/** With neither `found` nor `failure`, it is still loading. */
export type Lookup<Found> = { found?: Found; failure?: string; retry: () => void };

/** Loads nothing for a null key. Ports do not change while the app runs, so no write makes it read again. */
function useLookup<Found>(key: string | null, load: (key: string) => Promise<Found>): Lookup<Found | null> {
  const [attempt, setAttempt] = useState(0);
  const outcome = useRecords(
    [],
    async (wanted: string | null, _attempt: number) => {
      try {
        return { found: wanted === null ? null : await load(wanted) };
      } catch (error) {
        return { failure: writeCause(error) };
      }
    },
    key,
    attempt,
  );
  return { ...(key === null ? { found: null } : outcome), retry: () => setAttempt(attempt + 1) };
}

export const usePort = (id: string | null) => useLookup(id, findPort);
export const usePortList = (wanted = true) => useLookup(wanted ? 'all' : null, listPorts);

export const useFavouritePortId = () => useSettings((settings) => settings.favouritePortId);

/** The zone that a port's times are shown in. */
export function useShownZone(port: Port | null | undefined) {
  const inUtc = useSettings((settings) => settings.tidesInUtc);
  return inUtc || !port ? UTC : port.tz;
}
