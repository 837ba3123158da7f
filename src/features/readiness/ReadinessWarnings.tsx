import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import type { Finding } from '../../lib/alarms/readiness';
import { useUnits } from '../../store/settings';
import { Chip } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { ReadinessList } from './ReadinessList';
import { useFindings } from './useFindings';
import { wordsFor } from './wording';

const MOST_CHIPS = 2;
/** The rest are only counted after the first, since on a small phone a second chip covers part of the circle. */
const ALWAYS_NAMED = /^(notifications|background)/;
/** The watch's status line says this already. */
const SAID_ELSEWHERE: Finding = 'gpsWeak';

/** Chips for the corner of the chart, which open the list. Nothing when all is well. */
export function ReadinessWarnings() {
  const [open, setOpen] = useState(false);
  const { circumstances, shortfalls } = useFindings();
  const unit = useUnits().length;
  const warnings = shortfalls.filter((finding) => finding !== SAID_ELSEWHERE);
  const named = warnings.filter((finding, i) => i === 0 || ALWAYS_NAMED.test(finding)).slice(0, MOST_CHIPS);
  const count = warnings.length - named.length;
  const shown = named.map((finding, i) => {
    const label = wordsFor(finding, circumstances, unit).title;
    return count > 0 && i === named.length - 1 ? t('readiness.andMore', { label, count }) : label;
  });
  return (
    <>
      {shown.length > 0 && (
        <Stack gap="xs" style={styles.chips}>
          {shown.map((label) => (
            <Chip key={label} tone="caution" label={label} onPress={() => setOpen(true)} />
          ))}
        </Stack>
      )}
      {open && (
        <Sheet title={t('readiness.title')} onClose={() => setOpen(false)}>
          <ReadinessList />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { alignItems: 'flex-start', pointerEvents: 'box-none' } });
