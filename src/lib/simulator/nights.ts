import round from 'lodash/round';
import { rodeReachM, type Tackle } from '../anchor/ground';
import type { Night } from '../anchor/night';
import { lengthOf, minus, noLongerThan, plus, toward } from '../geo/plane';
import { offsetBy, offsetFrom, type LatLon, type Offset } from '../geo/sphere';
import { createBoat, type Berth, type Hull } from './boat';
import { createDice, STEP_S, type Dice } from './dice';
import { createReceiver, type Receiver } from './receiver';
import { CHAIN, NYLON } from './rode';
import { createWeather } from './weather';

const TEN_HOURS_S = 36_000;
/** By now every rule has rung or never will. */
const FURTHEST_DRAG_M = 150;
const WALKING_MS = 0.7;

/** The usual night is a monohull on chain, with the phone left in one place. Each of the others changes one thing. */
export const VARIATIONS = [
  'usual',
  'rope',
  'catamaran',
  'mooring',
  'ramping-gps',
  'phone-carried',
  'noisy-speed',
  'speed-from-positions',
  'no-speed',
  'every-30-s',
] as const;
type Variation = (typeof VARIATIONS)[number];

type Script = { drags: boolean; variation?: Variation; nightS?: number; dragMs?: number };
/** For scoring only. `draggedM` has one entry for each step, and `anchor` is where it was set. */
type Truth = { anchor: LatLon; dragS: number | null; draggedM: number[] };

function rollTackle(dice: Dice, variation: Variation): Tackle {
  const lengthM = round(dice.between(8, 15), 1);
  const [depthM, bowHeightM] = [round(dice.between(4.5, 12), 1), round(lengthM / 10, 1)];
  const usualScope = variation === 'rope' ? dice.between(6, 8) : dice.between(4, 6.5);
  const scope = variation === 'mooring' ? dice.between(1.8, 2.5) : usualScope;
  return { lengthM, depthM, bowHeightM, rodeM: Math.round(scope * (depthM + bowHeightM)), marginM: 15 };
}

function rollHull(dice: Dice, variation: Variation, tackle: Tackle): Hull {
  return {
    lengthM: tackle.lengthM,
    windage: variation === 'catamaran' ? 2 : 1,
    // With no weight of chain to steady her, a boat sails about far more.
    sheerDeg: dice.between(4, 22) * (variation === 'rope' ? 1.5 : 1),
    sheerPeriodS: dice.between(70, 240),
    rode: {
      ...(variation === 'rope' ? NYLON : CHAIN),
      // A catamaran's bridle adds to the rode, and nobody counts it.
      lengthM: tackle.rodeM * dice.between(0.95, 1.05) + (variation === 'catamaran' ? tackle.lengthM / 3 : 0),
    },
    heightM: tackle.depthM + tackle.bowHeightM,
  };
}

function rollReceiver(dice: Dice, variation: Variation): Receiver {
  const wanderM = dice.across(1.2, 4.5);
  return {
    wanderM,
    wanderMemoryS: dice.across(60, 420),
    statedM: wanderM * dice.across(1.2, 3.5),
    jumpsPerHour: dice.across(0.05, 1.5),
    jumpRampS: variation === 'ramping-gps' ? dice.between(10, 30) : 0,
    weakSpellsPerHour: 0.3,
    speedNoiseMs: variation === 'noisy-speed' ? 0.25 : 0.06,
    hasDoppler: variation !== 'speed-from-positions',
  };
}

/** Where aboard the phone is, one step after another. */
function createBerth(dice: Dice, variation: Variation, lengthM: number): () => Berth {
  const halfBeamM = lengthM * (variation === 'catamaran' ? 0.25 : 0.1);
  const somewhere = (fore: number, aft: number): Offset => ({
    eastM: dice.between(-halfBeamM, halfBeamM),
    northM: lengthM * dice.between(fore, aft),
  });
  let place = somewhere(0.3, 0.85);
  let goal = place;
  return () => {
    if (variation === 'phone-carried' && dice.happens(2)) goal = somewhere(0, 1);
    place = plus(place, noLongerThan(minus(goal, place), WALKING_MS * STEP_S));
    return { aftM: place.northM, starboardM: place.eastM };
  };
}

/** Half of skippers tap as they let go, from bow or helm. The rest judge it by eye from where they lie. */
function rollMark(dice: Dice, tackle: Tackle, headingDeg: number, phone: Offset, gpsError: Offset) {
  if (dice.oneIn(2)) {
    const ploughedM = dice.between(1, 6);
    return plus(gpsError, toward(headingDeg, ploughedM - tackle.lengthM * dice.between(0.1, 0.9)));
  }
  const judgedM = (rodeReachM(tackle) + tackle.lengthM / 2) * (1 + dice.normal(0.08));
  return plus(plus(phone, gpsError), toward(headingDeg + dice.normal(10), judgedM));
}

/** One night with one squall, in which the anchor holds, or drags at 1 to 36 m a minute. */
export function simulateNight(seed: number, script: Script): { night: Night; truth: Truth } {
  const { drags, variation = 'usual', nightS = TEN_HOURS_S } = script;
  const dice = createDice(seed);
  const anchor = { lat: dice.between(-55, 65), lon: dice.between(-180, 180) };
  const tackle = rollTackle(dice, variation);
  const weather = createWeather(dice, nightS);
  const boat = createBoat(dice, rollHull(dice, variation, tackle), weather.at(0));
  const berth = createBerth(dice, variation, tackle.lengthM);
  const report = createReceiver(dice, rollReceiver(dice, variation), anchor);
  const [dragS, rolledMs] = [weather.squallS + dice.between(500, 2400), dice.across(0.02, 0.6)];
  const { dragMs = rolledMs } = script;

  const phone = boat.placeOf(berth());
  const firstFix = { t: 0, ...report(0, phone) };
  const gpsError = minus(offsetFrom(anchor, firstFix), phone);
  const mark = offsetBy(anchor, rollMark(dice, tackle, boat.headingDeg(), phone, gpsError));

  const fixes = [firstFix];
  const draggedM = [0];
  for (let t = STEP_S; t <= nightS && lengthOf(boat.anchor()) < FURTHEST_DRAG_M; t += STEP_S) {
    boat.step(weather.at(t), drags && t >= dragS ? dragMs : 0);
    fixes.push({ t, ...report(t, boat.placeOf(berth())) });
    draggedM.push(lengthOf(boat.anchor()));
  }

  const delivered = fixes
    .filter((fix) => variation !== 'every-30-s' || fix.t % 30 === 0)
    .map((fix) => (variation === 'no-speed' ? { ...fix, sogKn: null, cogDeg: null } : fix));
  return {
    night: { setup: { anchorLat: mark.lat, anchorLon: mark.lon, ...tackle }, fixes: delivered },
    truth: { anchor, dragS: drags ? dragS : null, draggedM },
  };
}
