import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { RecordCard } from '../features/maintenance/RecordCard';
import { RecordSheet } from '../features/maintenance/RecordSheet';
import { TaskCard } from '../features/maintenance/TaskCard';
import { TaskTools } from '../features/maintenance/TaskTools';
import { useSchedule } from '../features/maintenance/useSchedule';
import { useRecords } from '../hooks/useRecords';
import { t } from '../i18n';
import type { ServiceRecord } from '../lib/maintenance/task';
import { readServiceRecords } from '../services/db/maintenance';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Card';
import { NothingYet } from '../ui/NothingYet';
import { Page, pageColumn } from '../ui/Page';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function MaintenanceTaskScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const schedule = useSchedule();
  const records = useRecords('maintenance', readServiceRecords, id);
  const [opened, open] = useState<{ record?: ServiceRecord }>();
  const shown = schedule?.scheduled.find(({ task }) => task.id === id);
  const title = t('maintenance.task.title');
  if (!schedule || !records) return <Page title={title} />;
  // It may have been deleted under another tab.
  if (!shown)
    return (
      <Page title={title}>
        <NothingYet icon="build" title={t('maintenance.gone.title')} text={t('maintenance.gone.text')} />
      </Page>
    );
  return (
    <Page
      bare
      title={title}
      tools={<TaskTools task={shown.task} />}
      footer={<Button icon="add" label={t('maintenance.record.add')} onPress={() => open({})} />}
    >
      <FlatList
        data={records}
        contentContainerStyle={pageColumn}
        ListHeaderComponent={
          <Stack gap="lg">
            <TaskCard {...shown} />
            <Heading title={t('maintenance.record.heading')} />
          </Stack>
        }
        ListEmptyComponent={<Text ink="quiet">{t('maintenance.record.none')}</Text>}
        renderItem={({ item }) => <RecordCard record={item} onEdit={() => open({ record: item })} />}
      />
      {opened && (
        <RecordSheet task={shown.task} meter={schedule.meter} {...opened} onClose={() => open(undefined)} />
      )}
    </Page>
  );
}
