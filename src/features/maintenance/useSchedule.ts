import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { outlookOf, type MaintenanceTask, type Outlook } from '../../lib/maintenance/task';
import { readSchedule } from '../../services/db/maintenance';

export type Scheduled = { task: MaintenanceTask; outlook: Outlook };

/** The meter, and every task as it stands today; undefined until they are read. */
export function useSchedule() {
  const stored = useRecords('maintenance', readSchedule);
  const today = useToday();
  if (!stored) return;
  const { tasks, meter } = stored;
  const scheduled = tasks.map((task): Scheduled => ({
    task,
    outlook: outlookOf(task, today, meter?.hours ?? null),
  }));
  return { scheduled, meter };
}
