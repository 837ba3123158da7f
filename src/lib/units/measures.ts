export const NAUTICAL_MILE_M = 1852;
export const KNOT_MS = NAUTICAL_MILE_M / 3600;

export type LengthUnit = 'm' | 'ft';
export type PressureUnit = 'hPa' | 'inHg';
export type Unit = LengthUnit | PressureUnit;

/** Lengths are stored in metres and pressures in hPa; this is one of each unit in those. */
const STORED_PER_UNIT: Record<Unit, number> = { m: 1, ft: 0.3048, hPa: 1, inHg: 33.8639 };

export const inUnit = (stored: number, unit: Unit) => stored / STORED_PER_UNIT[unit];
export const fromUnit = (shown: number, unit: Unit) => shown * STORED_PER_UNIT[unit];
