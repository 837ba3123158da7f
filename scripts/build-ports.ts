// Builds assets/tides from the tide database and the predictor. See docs/tides.md.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { packPorts, unpackPorts } from '../src/lib/tides/packing';
import { astronomyFor } from './ports/astronomy';
import { BREST, choosePorts } from './ports/choose';

const SEMI_DIURNAL = 'M2 S2 N2 K2 2N2 T2 L2 R2 EP2 MU2 NU2 LAMBDA2 MKS2 2SM2'.split(' ');

const save = (name: string, json: string) => writeFileSync(`assets/tides/${name}.json`, `${json}\n`);

async function build() {
  // The predictor offers itself to `import` only, and this file runs as CommonJS.
  const [{ allStations }, predictor] = await Promise.all([
    import('@neaps/tide-database'),
    import('@neaps/tide-predictor'),
  ]);
  const asset = packPorts(choosePorts(allStations, (name) => name in predictor.constituents));
  const brest = unpackPorts(asset)
    .find(({ id }) => id === BREST)!
    .constituents.filter(({ name }) => SEMI_DIURNAL.includes(name));

  // A port a line, so that a new edition shows in a diff.
  const ports = JSON.stringify(asset).replaceAll('{"id"', '\n{"id"');
  save('ports', ports);
  save('astronomy', JSON.stringify({ ...astronomyFor(asset.names, predictor), brest }));
  save('edition', JSON.stringify({ edition: createHash('sha256').update(ports).digest('hex').slice(0, 12) }));
  console.log(`${asset.ports.length} ports, ${Buffer.byteLength(ports)} bytes`);
}

void build();
