import { t } from '../../i18n';
import type { Finding } from '../../lib/alarms/readiness';
import { useUnits } from '../../store/settings';
import { Chip } from '../../ui/Chip';
import { useFindings } from './useFindings';
import { wordsFor } from './wording';

const MOST_CHIPS = 2;
/** The rest are only counted after the first, since on a small phone a second chip covers part of the circle. */
const ALWAYS_NAMED = /^(notifications|background)/;
/** The watch's status line says this already. */
const SAID_ELSEWHERE: Finding = 'gpsWeak';

/** Chips for the corner of the chart. Nothing when all is well. */
export function ReadinessWarnings({ onPress }: { onPress: () => void }) {
  const { circumstances, shortfalls } = useFindings();
  const unit = useUnits().length;
  const warnings = shortfalls.filter((finding) => finding !== SAID_ELSEWHERE);
  const named = warnings.filter((finding, i) => i === 0 || ALWAYS_NAMED.test(finding)).slice(0, MOST_CHIPS);
  const count = warnings.length - named.length;
  return named.map((finding, i) => {
    const { title } = wordsFor(finding, circumstances, unit);
    const label =
      count > 0 && i === named.length - 1 ? t('readiness.andMore', { label: title, count }) : title;
    return <Chip key={finding} tone="caution" label={label} onPress={onPress} />;
  });
}
