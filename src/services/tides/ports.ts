import bundled from '../../../assets/tides/edition.json';
import { unpackPorts, type PortAsset } from '../../lib/tides/packing';
import type { Port, PortListing } from '../../lib/tides/port';
import { addPorts, readPort, readPortListings, readPortsStored } from '../db/tides';

type PortSource = { list: () => Promise<PortListing[]>; find: (id: string) => Promise<Port | null> };

const { edition } = bundled;
/** A fix or a MOB tap waits for one batch at most, and the rest between batches lets a run of jobs through. */
const BATCH = 20;
const REST_MS = 200;

/** Keeps the result of the first call that succeeds. */
function onceItWorks<Result>(job: () => Promise<Result>) {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= job().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}

async function copyIntoSqlite(asset: PortAsset, alreadyCopied: number) {
  const total = asset.ports.length;
  for (let from = alreadyCopied; from < total; from += BATCH) {
    await new Promise((resolve) => setTimeout(resolve, REST_MS));
    const count = Math.min(total, from + BATCH);
    await addPorts(unpackPorts(asset, from, count), { edition, count, whole: count === total });
  }
}

/** SQLite once it holds every port. Until then the asset answers, while the copy goes on from where it last stopped. */
const source = onceItWorks(async (): Promise<PortSource> => {
  const stored = await readPortsStored();
  const begun = stored?.edition === edition ? stored : null;
  if (begun?.whole) return { list: readPortListings, find: readPort };

  const asset = (await import('../../../assets/tides/ports.json')).default as PortAsset;
  // A full disk costs no tide: the next launch carries on.
  copyIntoSqlite(asset, begun?.count ?? 0).catch(() => {});
  return {
    list: async () => asset.ports,
    async find(id) {
      const at = asset.ports.findIndex((port) => port.id === id);
      return at < 0 ? null : unpackPorts(asset, at, at + 1)[0]!;
    },
  };
});

export const listPorts = onceItWorks(async () => (await source()).list());

/** Null for a port that this edition no longer has. */
export const findPort = async (id: string) => (await source()).find(id);
