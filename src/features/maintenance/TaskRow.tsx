import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { StatusRow } from '../../ui/StatusRow';
import type { Scheduled } from './useSchedule';
import { flagOf, writeDueAt, writeInterval } from './words';

export function TaskRow({ task, outlook }: Scheduled) {
  const navigation = useNavigation();
  const when = writeDueAt(outlook);
  return (
    <StatusRow
      label={task.title}
      summary={when ? t('maintenance.next', { when }) : writeInterval(task)}
      flag={flagOf(outlook)}
      onPress={() => navigation.navigate('MaintenanceTask', { id: task.id })}
    />
  );
}
