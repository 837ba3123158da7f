import bundled from '../../../assets/tides/edition.json';
import { unpackPorts, type PortAsset } from '../../lib/tides/packing';
import { addPorts, readPort, readPortListings, readPortsStored } from '../db/tides';

/** A fix or a MOB tap waits for one batch at most. */
const BATCH = 40;

/** Keeps the result of the first call that succeeds. */
function onceItWorks<Result>(job: () => Promise<Result>) {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= job().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}

/** Copies the asset into SQLite on first need, carrying on from wherever it was last interrupted. */
const portsStored = onceItWorks(async () => {
  const { edition } = bundled;
  const stored = await readPortsStored();
  const begun = stored?.edition === edition ? stored : null;
  if (begun?.whole) return;
  const asset = (await import('../../../assets/tides/ports.json')).default as PortAsset;
  const total = asset.ports.length;
  for (let from = begun?.count ?? 0; from < total; from += BATCH) {
    const count = Math.min(total, from + BATCH);
    await addPorts(unpackPorts(asset, from, count), { edition, count, whole: count === total });
  }
});

export const listPorts = onceItWorks(() => portsStored().then(readPortListings));

/** Null for a port that this edition no longer has. */
export const findPort = (id: string) => portsStored().then(() => readPort(id));
