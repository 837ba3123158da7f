import { useState } from 'react';
import { MeterRow } from '../features/maintenance/MeterRow';
import { TaskList } from '../features/maintenance/TaskList';
import { TaskSheet } from '../features/maintenance/TaskSheet';
import { useSchedule } from '../features/maintenance/useSchedule';
import { t } from '../i18n';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';

export function MaintenanceScreen() {
  const schedule = useSchedule();
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title={t('home.module.Maintenance.name')}
      footer={<Button icon="add" label={t('maintenance.add')} onPress={() => setAdding(true)} />}
    >
      {schedule && <MeterRow meter={schedule.meter} />}
      {schedule && <TaskList scheduled={schedule.scheduled} />}
      {adding && <TaskSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
