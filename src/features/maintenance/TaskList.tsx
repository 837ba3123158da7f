import sortBy from 'lodash/sortBy';
import { t } from '../../i18n';
import { isDue, TASK_CATEGORIES } from '../../lib/maintenance/task';
import { NothingYet } from '../../ui/NothingYet';
import { RowGroup } from '../../ui/RowGroup';
import { TaskRow } from './TaskRow';
import type { Scheduled } from './useSchedule';

/** By category, with what is due at the top of each. */
export function TaskList({ scheduled }: { scheduled: Scheduled[] }) {
  if (!scheduled.length)
    return <NothingYet icon="build" title={t('maintenance.none.title')} text={t('maintenance.none.text')} />;
  const rows = sortBy(scheduled, ({ outlook }) => !isDue(outlook));
  return TASK_CATEGORIES.map((category) => (
    <RowGroup key={category} title={t(`maintenance.category.${category}`)}>
      {rows
        .filter(({ task }) => task.category === category)
        .map((row) => (
          <TaskRow key={row.task.id} {...row} />
        ))}
    </RowGroup>
  ));
}
