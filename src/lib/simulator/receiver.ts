import round from 'lodash/round';
import type { Fix } from '../fix/fix';
import { reportOf } from '../fix/report';
import { lengthOf, minus, NO_OFFSET, plus, scaled, toward } from '../geo/plane';
import { bearingOfOffset, offsetBy, type LatLon, type Offset } from '../geo/sphere';
import { STEP_S, type Dice } from './dice';
import { progress } from './weather';

const JITTER_M = 0.4;
const BEST_STATED_M = 3;

export type Receiver = {
  wanderM: number;
  wanderMemoryS: number;
  /** The accuracy that it reports, which is only loosely its error. */
  statedM: number;
  jumpsPerHour: number;
  /** How long a jump takes to build and to fade; 0 for a step. */
  jumpRampS: number;
  weakSpellsPerHour: number;
  speedNoiseMs: number;
  /** Without it, speed and course are worked out from the positions, errors and all. */
  hasDoppler: boolean;
};

const NO_JUMP = { startS: 0, endS: 0, offset: NO_OFFSET, admittedM: 0, falseSpeedMs: 0 };

function rollJump(dice: Dice, nowS: number, rampS: number) {
  const sizeM = dice.across(8, 48);
  return {
    startS: nowS,
    endS: nowS + rampS + STEP_S * Math.round(dice.across(1, 12)),
    offset: toward(dice.between(0, 360), sizeM),
    admittedM: dice.oneIn(2) ? sizeM * dice.between(0.2, 0.9) : 0,
    falseSpeedMs: dice.oneIn(3) ? dice.between(0.5, 4) : 0,
  };
}

/** Turns where the phone truly is, one step after another, into what it reports. */
export function createReceiver(dice: Dice, receiver: Receiver, origin: LatLon) {
  const { wanderM, wanderMemoryS, jumpRampS } = receiver;
  const [eastError, northError] = [
    dice.straying(wanderM, wanderMemoryS),
    dice.straying(wanderM, wanderMemoryS),
  ];
  let jump = NO_JUMP;
  let weakUntilS = 0;
  let lastSensed: Offset | null = null;

  function shareOfJump(nowS: number) {
    if (jumpRampS === 0) return nowS < jump.endS ? 1 : 0;
    return progress(nowS, jump.startS, jumpRampS) - progress(nowS, jump.endS, jumpRampS);
  }

  return (nowS: number, place: Offset): Omit<Fix, 't'> => {
    const mayJump = lastSensed !== null && nowS >= jump.endS + jumpRampS;
    if (mayJump && dice.happens(receiver.jumpsPerHour)) jump = rollJump(dice, nowS, jumpRampS);
    if (lastSensed && dice.happens(receiver.weakSpellsPerHour)) weakUntilS = nowS + dice.between(5, 40);
    const [jumped, weak] = [shareOfJump(nowS), nowS < weakUntilS];

    const wander = plus({ eastM: eastError(), northM: northError() }, dice.scatter(JITTER_M));
    const error = plus(wander, weak ? dice.scatter(20) : scaled(jump.offset, jumped));
    const statedM = Math.max(BEST_STATED_M, receiver.statedM * dice.between(0.85, 1.3));
    const sensed = receiver.hasDoppler ? place : plus(place, error);
    const travel = minus(sensed, lastSensed ?? sensed);
    const velocity = plus(scaled(travel, 1 / STEP_S), dice.scatter(receiver.speedNoiseMs));
    lastSensed = sensed;

    const { lat, lon } = offsetBy(origin, plus(place, error));
    const accuracyM = round(weak ? dice.between(35, 90) : statedM + jumped * jump.admittedM, 1);
    const speed = lengthOf(velocity) + jumped * jump.falseSpeedMs;
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM, speed };
    const { sogKn, cogDeg } = reportOf(0, { ...coords, heading: bearingOfOffset(velocity) });
    return { lat, lon, accuracyM, sogKn, cogDeg };
  };
}
