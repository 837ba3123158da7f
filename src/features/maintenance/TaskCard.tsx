import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Scheduled } from './useSchedule';
import { flagOf, writeDoneAt, writeDueAt, writeInterval } from './words';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="xs">
      <Text kind="label">{label}</Text>
      <Text kind="strong">{value}</Text>
    </Stack>
  );
}

export function TaskCard({ task, outlook }: Scheduled) {
  const flag = flagOf(outlook);
  return (
    <Card>
      <Stack gap="xs">
        <Text kind="section">{task.title}</Text>
        <Text ink="quiet">{inLine(t(`maintenance.category.${task.category}`), writeInterval(task))}</Text>
      </Stack>
      {flag && (
        <Inline>
          <Chip {...flag} />
        </Inline>
      )}
      <Fact
        label={t('maintenance.task.lastDone')}
        value={writeDoneAt(task.lastDoneOn, task.lastDoneHours) || t('maintenance.task.never')}
      />
      <Fact label={t('maintenance.task.nextDue')} value={writeDueAt(outlook) || t('common.unknown')} />
    </Card>
  );
}
