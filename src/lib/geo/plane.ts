import { RAD, type Offset } from './sphere';

// Sums with offsets. Across an anchorage the sea is flat to within a millimetre.

export const NO_OFFSET: Offset = { eastM: 0, northM: 0 };

export const plus = (a: Offset, b: Offset): Offset => ({
  eastM: a.eastM + b.eastM,
  northM: a.northM + b.northM,
});

export const minus = (a: Offset, b: Offset): Offset => ({
  eastM: a.eastM - b.eastM,
  northM: a.northM - b.northM,
});

export const scaled = (a: Offset, by: number): Offset => ({ eastM: a.eastM * by, northM: a.northM * by });

export const lengthOf = (a: Offset) => Math.sqrt(a.eastM * a.eastM + a.northM * a.northM);

export const toward = (bearingDeg: number, distanceM: number): Offset => ({
  eastM: Math.sin(bearingDeg * RAD) * distanceM,
  northM: Math.cos(bearingDeg * RAD) * distanceM,
});

export const noLongerThan = (a: Offset, mostM: number) =>
  lengthOf(a) > mostM ? scaled(a, mostM / lengthOf(a)) : a;
