import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeDay, writeMiles, writeSpan } from '../../i18n/write';
import type { Track } from '../../lib/tracks/track';
import { NAUTICAL_MILE_M } from '../../lib/units/measures';
import type { Flag } from '../../ui/StatusRow';

/** Hundredths under ten miles, so that a short track shows that it is growing. */
export const writeTrackMiles = ({ distanceNm }: Track) =>
  writeMiles(distanceNm * NAUTICAL_MILE_M, distanceNm < 10 ? 2 : 1);

export const writeTrackTimes = ({ startedAt, endedAt }: Track) =>
  inLine(writeDay(startedAt), endedAt !== null && writeSpan(endedAt - startedAt));

/** Green only while there are fixes to record. */
export const recordingFlag = (track: Track, live: boolean): Flag => ({
  tone: live ? 'good' : 'caution',
  label: inLine(t(live ? 'tracks.recording' : 'tracks.waiting'), writeTrackMiles(track)),
});
