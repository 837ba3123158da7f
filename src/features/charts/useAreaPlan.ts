import { useEffect, useState } from 'react';
import { planArea, planFault } from '../../lib/tiles/area';
import { LAYERS } from '../../lib/tiles/layers';
import type { Bounds } from '../../lib/tiles/mercator';
import { addressOf } from '../../services/charts/library';
import { files } from '../../services/device/files';
import { useLibrary } from '../../store/charts';
import { useSettings } from '../../store/settings';

/** What a download would take, of the layers that are switched on and have an address, and why it may not. */
export function useAreaPlan(bounds: Bounds | undefined, depth: number) {
  const addresses = useLibrary((library) => library.addresses);
  const switchedOn = useSettings((settings) => settings.layers);
  // Until it is known, and where it cannot be: the download itself checks again.
  const [freeBytes, setFreeBytes] = useState(Infinity);
  useEffect(() => void files.freeBytes().then(setFreeBytes, () => {}), []);

  if (!bounds) return null;
  const sources = LAYERS.flatMap((layer) => {
    const address = switchedOn[layer] && addressOf(addresses, layer);
    return address ? { layer, ...address } : [];
  });
  const plan = planArea(bounds, depth, sources);
  return { plan, fault: planFault(plan, freeBytes) };
}
