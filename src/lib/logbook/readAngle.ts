import type { LatLon } from '../geo/sphere';

const LIMIT_DEG = { lat: 90, lon: 180 };
const SIDES = { lat: 'NS', lon: 'EW' };

/** A side before or after, or a sign, around up to three numbers with their marks. */
const ANGLE = /^([NSEW+\-−]?)([\d.,°º'’′"”″\s]+)([NSEW]?)$/;
const NUMBER = /^\d+(\.\d+)?$/;

/** A latitude or longitude as people type it: "48°21.520′N", "n 48 21,52", "4 29 42 W", "-4.495". Else null. */
export function readAngle(typed: string, axis: keyof LatLon): number | null {
  const [, before = '', figures = '', after = ''] = ANGLE.exec(typed.trim().toUpperCase()) ?? [];
  const side = before + after;
  if (side.length > 1 || (/[A-Z]/.test(side) && !SIDES[axis].includes(side))) return null;

  const parts = figures.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
  const wellFormed = parts.every(
    (part, i) => NUMBER.test(part) && (i === parts.length - 1 || !part.includes('.')),
  );
  if (!parts.length || parts.length > 3 || !wellFormed) return null;

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const size = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60 || size > LIMIT_DEG[axis]) return null;
  // A plotter's "004 29.70" says nothing of east or west, and a guess would put the boat on the wrong side.
  if (parts.length > 1 && !side) return null;
  return /[SW\-−]/.test(side) ? 0 - size : size;
}
