import round from 'lodash/round';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { writeMiles } from '../../i18n/write';
import type { Tackle } from '../../lib/anchor/ground';
import { metresBetween, type LatLon } from '../../lib/geo/sphere';
import { adviceFor, NEAR_PORT_M, outlookAt } from '../../lib/tides/anchoring';
import { nearestTo } from '../../lib/tides/nearest';
import { tideAt } from '../../lib/tides/reading';
import { MINUTE_MS } from '../../lib/units/time';
import { useBoat } from '../../store/boat';
import { useUnits } from '../../store/settings';
import { anchorLines } from './anchorLines';
import { useFavouritePortId, usePort, usePortList, useShownZone } from './usePorts';
import { writeZone } from './words';

/** The favourite port's height of tide now; null with no favourite, or until it is known. */
export function useTidePrefill(): { heightM: number; portName: string } | null {
  const port = usePort(useFavouritePortId()).found;
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => (port ? { heightM: tideAt(port, now).heightM, portName: port.name } : null),
    [port, now],
  );
}

/** Looks again only when the position has moved by about a kilometre. */
function useNearPort(at: LatLon | null) {
  const ports = usePortList(at !== null);
  const [lat, lon] = at ? [round(at.lat, 2), round(at.lon, 2)] : [0, 0];
  const listed = ports.found;
  const nearest = useMemo(() => listed && nearestTo({ lat, lon }, listed), [listed, lat, lon]);
  const port = usePort(at && nearest && metresBetween(at, nearest) <= NEAR_PORT_M ? nearest.id : null);
  return { port: port.found, failure: ports.failure ?? port.failure };
}

/** `source` names the port and its distance. A `flagged` line is a poor scope or a grounding. */
export type AnchorTide = { source: string; lines: { text: string; flagged: boolean }[] };

/** The coming 12 hours at anchor, for a depth sounded at `soundedAt`. Null with no sounding or no port near. */
export function useAnchorTide(
  at: LatLon | null,
  tackle: Tackle | null,
  soundedAt: number | null,
): AnchorTide | null {
  // Found before there is a sounding, so that a flag is ready by the time the skipper arms.
  const { port, failure } = useNearPort(at);
  const now = useNow(MINUTE_MS);
  const zone = useShownZone(port);
  const unit = useUnits().length;
  const draughtM = useBoat()?.draughtM ?? null;
  const outlook = useMemo(() => port && outlookAt(port, now), [port, now]);
  const then = useMemo(
    () => (port && soundedAt !== null ? tideAt(port, soundedAt) : null),
    [port, soundedAt],
  );

  if (!at || !tackle || soundedAt === null) return null;
  // Silence would read as "no port near".
  if (failure) return { source: t('tides.cannotLoad'), lines: [{ text: failure, flagged: false }] };
  if (!port || !outlook || !then) return null;
  const distance = writeMiles(metresBetween(at, port));
  return {
    source: t('tides.anchor.source', { port: port.name, distance, zone: writeZone(zone) }),
    lines: anchorLines(outlook, adviceFor(outlook, tackle, then.heightM, draughtM), {
      zone,
      unit,
      knowsDraught: draughtM !== null,
    }),
  };
}
