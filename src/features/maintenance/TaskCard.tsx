import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../i18n';
import { deleteTask } from '../../services/maintenance/records';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { confirmDelete } from '../../ui/confirmDelete';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TaskSheet } from './TaskSheet';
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
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const flag = flagOf(outlook);
  async function remove() {
    const title = t('maintenance.task.removeTitle', { title: task.title });
    if (!(await confirmDelete(title, t('maintenance.task.removeText')))) return;
    await deleteTask(task.id);
    navigation.goBack();
  }
  return (
    <Card>
      <Stack gap="xs">
        <Text kind="section">{task.title}</Text>
        <Text ink="quiet">{`${t(`maintenance.category.${task.category}`)} · ${writeInterval(task)}`}</Text>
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
      <Inline wrap>
        <Button grow look="outlined" label={t('maintenance.task.edit')} onPress={() => setEditing(true)} />
        <Button grow look="dangerOutlined" label={t('maintenance.task.remove')} onPress={remove} />
      </Inline>
      {editing && <TaskSheet task={task} onClose={() => setEditing(false)} />}
    </Card>
  );
}
