import type * as Predictor from '@neaps/tide-predictor';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import round from 'lodash/round';
import { RAD, wrapBearing } from '../../src/lib/geo/sphere';
import type { Angle, Astronomy, NodalTerm } from '../../src/lib/tides/height';

type Sky = ReturnType<typeof Predictor.astro>;
type Model = (typeof Predictor.constituents)[string];

const EPOCH = Date.UTC(2030, 0, 1);
const GRID_DEG = range(0, 360, 20);
const MULTIPLES = range(-6, 7);
/** As a share of the constituent: 0.8 mm of the largest M2. */
const LEAST_NODAL_TERM = 0.0002;

const skyWith = (sky: Sky, valueOf: (body: Sky['s']) => number) =>
  mapValues(sky, (body) => ({ ...body, value: valueOf(body) }));

/** V₀ is linear in the sky's angles, so putting their speeds in their place gives its own. */
function argumentOf(model: Model, sky: Sky): Angle {
  const speed = model.value(skyWith(sky, (body) => body.speed)) - model.value(skyWith(sky, () => 0));
  return [round(wrapBearing(model.value(sky)), 3), round(speed, 9)];
}

/** The Fourier series of f·e^(iu) in node and perigee. f is even and u is odd, so its terms are real. */
function nodalTermsOf(model: Model, sky: Sky): NodalTerm[] {
  const samples = GRID_DEG.flatMap((N) =>
    GRID_DEG.map((p) => ({
      N,
      p,
      ...model.correction({ ...sky, N: { ...sky.N, value: N }, p: { ...sky.p, value: p } }),
    })),
  );
  const termOf = (node: number, perigee: number): NodalTerm => [
    round(
      meanBy(samples, ({ N, p, f, u }) => f * Math.cos((u - node * N - perigee * p) * RAD)),
      4,
    ),
    node,
    perigee,
  ];
  return MULTIPLES.flatMap((node) => MULTIPLES.map((perigee) => termOf(node, perigee))).filter(
    ([size]) => Math.abs(size) >= LEAST_NODAL_TERM,
  );
}

/** All that the app needs of the predictor, as numbers, so that none of its code is bundled. */
export function astronomyFor(names: string[], { astro, constituents }: typeof Predictor): Astronomy {
  const sky = astro(new Date(EPOCH));
  const angleOf = ({ value, speed }: Sky['s']): Angle => [round(value, 3), round(speed, 9)];
  const describe = (model: Model) => ({ argument: argumentOf(model, sky), nodal: nodalTermsOf(model, sky) });
  return {
    epoch: EPOCH,
    node: angleOf(sky.N),
    perigee: angleOf(sky.p),
    constituents: Object.fromEntries(names.map((name) => [name, describe(constituents[name]!)])),
  };
}
