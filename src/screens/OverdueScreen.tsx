import { useState } from 'react';
import { useWayTo } from '../features/home/modules';
import { useOverdue } from '../features/home/useOverdue';
import { TaskRow } from '../features/maintenance/TaskRow';
import { GearRow } from '../features/safety/GearRow';
import { GearSheet } from '../features/safety/GearSheet';
import { t } from '../i18n';
import type { ListedItem } from '../lib/safety/checklist';
import { useSettings } from '../store/settings';
import { RowCard } from '../ui/Card';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export function OverdueScreen() {
  const overdue = useOverdue();
  const wayTo = useWayTo();
  const zone = useSettings((state) => state.safetyZone);
  const [opened, open] = useState<ListedItem>();
  if (!overdue) return <Page title={t('home.overdue.title')} />;
  const { expired, due, soon, today } = overdue;
  const gearRow = (item: ListedItem) => (
    <GearRow key={item.id} item={item} zone={zone} today={today} onOpen={open} />
  );
  return (
    <Page title={t('home.overdue.title')}>
      {expired.length + due.length === 0 && (
        <NothingYet icon="event-available" title={t('home.overdue.none')} text={t('home.overdue.noneText')} />
      )}
      <RowGroup title={t('home.overdue.expiredGear')}>{expired.map(gearRow)}</RowGroup>
      <RowGroup title={t('home.overdue.dueTasks')}>
        {due.map((row) => (
          <TaskRow key={row.task.id} {...row} />
        ))}
      </RowGroup>
      <RowGroup title={t('home.overdue.soonGear')}>{soon.map(gearRow)}</RowGroup>
      <RowCard>
        <Row {...wayTo('Safety')} />
        <Row {...wayTo('Maintenance')} />
      </RowCard>
      {opened && <GearSheet item={opened} zone={zone} onClose={() => open(undefined)} />}
    </Page>
  );
}
