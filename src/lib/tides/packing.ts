import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import type { Port } from './port';

/** `credit` is a place in `credits`, and `terms` runs: place in `names`, millimetres, tenths of a degree, and again. */
type PackedPort = Omit<Port, 'credit' | 'constituents'> & { credit: number; terms: string };
export type PortAsset = { names: string[]; credits: string[]; ports: PackedPort[] };

export function packPorts(ports: Port[]): PortAsset {
  const names = uniq(ports.flatMap((port) => port.constituents.map(({ name }) => name)));
  const credits = uniq(ports.map((port) => port.credit));
  const pack = ({ credit, constituents, ...port }: Port) => ({
    ...port,
    credit: credits.indexOf(credit),
    terms: constituents
      .flatMap(({ name, ampM, phaseDeg }) =>
        [names.indexOf(name), ampM * 1000, phaseDeg * 10].map(Math.round),
      )
      .join(' '),
  });
  return { names, credits, ports: ports.map(pack) };
}

export function unpackPorts({ names, credits, ports }: PortAsset, from = 0, to = ports.length): Port[] {
  return ports.slice(from, to).map(({ credit, terms, ...port }) => ({
    ...port,
    credit: credits[credit]!,
    constituents: chunk(terms.split(' ').map(Number), 3).map(([name, mm, tenths]) => ({
      name: names[name!]!,
      ampM: mm! / 1000,
      phaseDeg: tenths! / 10,
    })),
  }));
}
