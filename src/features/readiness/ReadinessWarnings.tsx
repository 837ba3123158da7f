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
/** The watch's status line says this already. */
const SAID_ELSEWHERE: Finding = 'gpsWeak';

/** Chips for the corner of the chart, which open the list. Nothing when all is well. */
export function ReadinessWarnings() {
  const [open, setOpen] = useState(false);
  const { circumstances, shortfalls } = useFindings();
  const unit = useUnits().length;
  const labels = shortfalls
    .filter((finding) => finding !== SAID_ELSEWHERE)
    .map((finding) => wordsFor(finding, circumstances, unit).title);
  const hidden = labels.length - MOST_CHIPS;
  const shown = labels
    .slice(0, MOST_CHIPS)
    .map((label, i) =>
      hidden > 0 && i === MOST_CHIPS - 1 ? t('readiness.andMore', { label, count: hidden }) : label,
    );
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
