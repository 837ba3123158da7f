import { lengthOf, minus, noLongerThan, plus, scaled, toward } from '../geo/plane';
import { bearingOfOffset, wrapSigned, type Offset } from '../geo/sphere';
import { STEP_S, type Dice } from './dice';
import { GALE_MS, rodeUnderLoad, type Rode } from './rode';
import type { Weather } from './weather';

/** Newtons for each square metre of length squared, in a wind or a stream of 1 m/s. */
const WIND_DRAG = 0.06;
const STREAM_DRAG = 4;
/** The share of the way to where the load would have her that the bow, and the heading, go in one step. */
const BOW_FOLLOWS = 0.35;
const HEADING_FOLLOWS = 0.2;
const FULL_SHEER_WIND_MS = 8;

export type Hull = {
  lengthM: number;
  /** 1 for a monohull of this length. */
  windage: number;
  sheerDeg: number;
  sheerPeriodS: number;
  rode: Rode;
  /** Of the bow roller above the bottom, when the depth was taken. */
  heightM: number;
};

export type Berth = { aftM: number; starboardM: number };

function strainOf(hull: Hull, { windMs, windTowardDeg, stream, riseM }: Weather) {
  const wind = toward(windTowardDeg, WIND_DRAG * hull.windage * windMs ** 2);
  const load = scaled(plus(wind, scaled(stream, STREAM_DRAG * lengthOf(stream))), hull.lengthM ** 2);
  const heightM = Math.max(3, hull.heightM + riseM);
  const galeLoadN = WIND_DRAG * hull.windage * (GALE_MS * hull.lengthM) ** 2;
  return { pullDeg: bearingOfOffset(load), ...rodeUnderLoad(hull.rode, lengthOf(load), galeLoadN, heightM) };
}

/** A boat lying back on an anchor at the origin. */
export function createBoat(dice: Dice, hull: Hull, firstWeather: Weather) {
  const first = strainOf(hull, firstWeather);
  const [sheerSize, sheerPace] = [dice.straying(0.3, 600), dice.straying(0.25, 300)];
  let anchor = toward(0, 0);
  /** In light air she swings round the end of the chain that lies still, not round the anchor. */
  let pivot = toward(first.pullDeg, first.stillM);
  let bow = plus(pivot, toward(first.pullDeg, first.reachM));
  let headingDeg = first.pullDeg + 180;
  let lastStillM = first.stillM;
  let sheerPhase = 0;

  const towardBow = (from: Offset, distanceM: number) =>
    plus(from, toward(bearingOfOffset(minus(bow, from)), distanceM));

  function step(weather: Weather, dragMs: number) {
    const { pullDeg, stillM, reachM } = strainOf(hull, weather);
    anchor = towardBow(anchor, dragMs * STEP_S);
    pivot = towardBow(pivot, Math.max(0, stillM - lastStillM));
    pivot = plus(anchor, noLongerThan(minus(pivot, anchor), stillM));
    lastStillM = stillM;

    sheerPhase += (2 * Math.PI * STEP_S * Math.exp(sheerPace())) / hull.sheerPeriodS;
    const sheerDeg = hull.sheerDeg * Math.min(1, weather.windMs / FULL_SHEER_WIND_MS) * Math.exp(sheerSize());
    const rest = plus(pivot, toward(pullDeg + sheerDeg * Math.sin(sheerPhase), reachM));
    const leewayMs = 0.03 + 0.045 * Math.sqrt(hull.windage) * weather.windMs + 0.6 * lengthOf(weather.stream);
    bow = plus(bow, noLongerThan(scaled(minus(rest, bow), BOW_FOLLOWS), leewayMs * STEP_S));
    bow = plus(anchor, noLongerThan(minus(bow, anchor), Math.max(hull.rode.lengthM, stillM + reachM)));
    headingDeg += HEADING_FOLLOWS * wrapSigned(pullDeg + 180 - sheerDeg * Math.cos(sheerPhase) - headingDeg);
  }

  return {
    step,
    anchor: () => anchor,
    headingDeg: () => headingDeg,
    placeOf: ({ aftM, starboardM }: Berth) =>
      plus(bow, plus(toward(headingDeg, -aftM), toward(headingDeg + 90, starboardM))),
  };
}
