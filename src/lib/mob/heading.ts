import { RAD, wrapBearing } from '../geo/sphere';

/** Where the top of the phone points. */
export type Heading = { deg: number; north: 'true' | 'magnetic' };

type Reported = { trueHeading: number; magHeading: number; accuracy: number };

/** On the systems' scale of 0 to 3. Below it the compass may be more than 35° out. */
const LEAST_ACCURACY = 2;

/** Android says exactly -1 for "unknown", and other negatives are real, with westerly variation. iOS says any. */
export function headingOf({ trueHeading, magHeading, accuracy }: Reported, os: string): Heading | null {
  if (!(accuracy >= LEAST_ACCURACY)) return null;
  const trueKnown = trueHeading >= 0 || (os === 'android' && trueHeading < 0 && trueHeading !== -1);
  if (trueKnown) return { deg: wrapBearing(trueHeading), north: 'true' };
  return magHeading >= 0 ? { deg: wrapBearing(magHeading), north: 'magnetic' } : null;
}

/** From the field along the phone's right (x) and top (y). It holds only while the phone lies flat. */
export const headingInField = ({ x, y }: { x: number; y: number }): Heading | null =>
  Math.hypot(x, y) > 0 ? { deg: wrapBearing(Math.atan2(-x, y) / RAD), north: 'magnetic' } : null;
