import { t } from '../../i18n';
import { writeLength, writeNumber } from '../../i18n/write';
import type { Circumstances, Finding } from '../../lib/alarms/readiness';
import type { LengthUnit } from '../../lib/units/measures';

export const writeShare = (share: number | null) => writeNumber(share === null ? null : share * 100);

export function wordsFor(finding: Finding, { charge, volume, fix }: Circumstances, unit: LengthUnit) {
  const values = {
    percent: writeNumber(charge?.percent),
    volume: writeShare(volume),
    accuracy: writeLength(fix?.accuracyM, unit),
  };
  return { title: t(`readiness.${finding}.title`, values), text: t(`readiness.${finding}.text`, values) };
}
