import { writeDay, writeMiles, writeSpan } from '../../i18n/write';
import type { Track } from '../../lib/tracks/track';
import { NAUTICAL_MILE_M } from '../../lib/units/measures';

/** Hundredths under ten miles, so that a short track shows that it is growing. */
export const writeTrackMiles = ({ distanceNm }: Track) =>
  writeMiles(distanceNm * NAUTICAL_MILE_M, distanceNm < 10 ? 2 : 1);

export const writeTrackTimes = ({ startedAt, endedAt }: Track) =>
  [writeDay(startedAt), ...(endedAt === null ? [] : [writeSpan(endedAt - startedAt)])].join(' · ');
