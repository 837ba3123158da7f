import { cutAtGaps } from '../units/gaps';
import { isUsable, LOST_MS, type Fix } from './fix';

/** The usable fixes, cut wherever there was none for a minute: an outage is never drawn as a line. */
export const unbrokenRuns = <Point extends Pick<Fix, 't' | 'accuracyM'>>(fixes: readonly Point[]) =>
  cutAtGaps(fixes.filter(isUsable), LOST_MS);
