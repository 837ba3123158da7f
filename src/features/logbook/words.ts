import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeKnots, writeLength } from '../../i18n/write';
import { writeDate } from '../../i18n/writeDate';
import { isUsable } from '../../lib/fix/fix';
import { writeBearing } from '../../lib/geo/notation';
import type { LogEntry } from '../../lib/logbook/entry';
import type { Passage } from '../../lib/logbook/passage';
import type { LengthUnit } from '../../lib/units/measures';

export const writeRoute = (passage: Passage) =>
  t('logbook.route', { from: passage.departurePort, to: passage.destinationPort });

export function writeDates({ startedOn, closedOn }: Passage) {
  const first = writeDate(startedOn);
  if (!closedOn) return t('logbook.since', { day: first });
  return closedOn > startedOn ? t('logbook.between', { first, last: writeDate(closedOn) }) : first;
}

export const writeMotion = ({ cogDeg, sogKn }: Pick<LogEntry, 'cogDeg' | 'sogKn'>) =>
  inLine(
    t('logbook.entry.cogIs', { value: cogDeg === null ? t('common.unknown') : writeBearing(cogDeg) }),
    t('logbook.entry.sogIs', { value: writeKnots(sogKn) }),
  );

/** Empty for a good fix. */
export const writeWeakness = (accuracyM: number | null, unit: LengthUnit) =>
  accuracyM === null || isUsable({ accuracyM })
    ? ''
    : t('logbook.entry.weak', { accuracy: writeLength(accuracyM, unit) });
