import clamp from 'lodash/clamp';
import { anchorOf, type Ground } from '../anchor/ground';
import type { Fix } from '../fix/fix';
import { NO_OFFSET } from '../geo/plane';
import { SECOND_MS } from '../units/time';
import { createBoat, type Hull } from './boat';
import { createDice, STEP_S } from './dice';
import { createReceiver, type Receiver } from './receiver';
import { CHAIN } from './rode';
import { progress, type Weather } from './weather';

/** Off the great beach of Houat, in the Bay of Quiberon. */
export const PRACTICE_GROUND: Ground = {
  anchorLat: 47.3865,
  anchorLon: -2.9405,
  rodeM: 35,
  depthM: 6,
  bowHeightM: 1.2,
  lengthM: 11,
  marginM: 15,
};

const HULL: Hull = {
  lengthM: PRACTICE_GROUND.lengthM,
  windage: 1,
  sheerDeg: 7,
  sheerPeriodS: 150,
  rode: { ...CHAIN, lengthM: PRACTICE_GROUND.rodeM },
  heightM: PRACTICE_GROUND.depthM + PRACTICE_GROUND.bowHeightM,
};
const CHART_TABLE = { aftM: 6.5, starboardM: 0 };
const GOOD_RECEIVER: Receiver = {
  wanderM: 0.9,
  wanderMemoryS: 150,
  statedM: 3.5,
  jumpsPerHour: 0,
  jumpRampS: 0,
  weakSpellsPerHour: 0,
  speedNoiseMs: 0.03,
  hasDoppler: true,
};

/** Enough to keep the chain straight, so that the trail is a clean arc. */
const WIND_MS = 10;
const FIRST_HOUR = { fromDeg: 20, veerDeg: 130, spanS: 3600 };
const SHIFT_DEG = 60;
const SHIFT_DEG_PER_STEP = 6;
/** Far faster than most real drags, because someone is waiting to see it. */
const DRAG_MS = 0.8;

export function createPracticeBoat(seed: number, startT: number) {
  const dice = createDice(seed);
  const [gust, flawDeg] = [dice.straying(0.1, 60), dice.straying(3, 120)];
  const orders = { shiftDeg: 0, dragging: false, gpsLost: false };
  let shiftedDeg = 0;
  let nextS = 0;

  function weatherAt(nowS: number): Weather {
    shiftedDeg += clamp(orders.shiftDeg - shiftedDeg, SHIFT_DEG_PER_STEP);
    const veeredDeg = FIRST_HOUR.veerDeg * progress(nowS, 0, FIRST_HOUR.spanS);
    return {
      windMs: WIND_MS * (1 + gust()),
      windTowardDeg: FIRST_HOUR.fromDeg + veeredDeg + shiftedDeg + flawDeg(),
      stream: NO_OFFSET,
      riseM: 0,
    };
  }

  const boat = createBoat(dice, HULL, weatherAt(0));
  const report = createReceiver(dice, GOOD_RECEIVER, anchorOf(PRACTICE_GROUND));

  return {
    /** The next fix, 5 s after the last; null while GPS is lost. */
    next(): Fix | null {
      const nowS = nextS;
      nextS += STEP_S;
      boat.step(weatherAt(nowS), orders.dragging ? DRAG_MS : 0);
      const fix = { t: startT + nowS * SECOND_MS, ...report(nowS, boat.placeOf(CHART_TABLE)) };
      return orders.gpsLost ? null : fix;
    },
    shiftWind() {
      orders.shiftDeg += SHIFT_DEG;
    },
    setDragging(on: boolean) {
      orders.dragging = on;
    },
    setGpsLost(on: boolean) {
      orders.gpsLost = on;
    },
  };
}
