import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { SOON_DAYS } from '../../lib/safety/checklist';
import { RowCard } from '../../ui/Card';
import { StatusRow, type Flag } from '../../ui/StatusRow';
import { useOverdue } from './useOverdue';

type Overdue = NonNullable<ReturnType<typeof useOverdue>>;

function summaryOf({ expired, due, soon, anyTracked }: Overdue) {
  const counts = { gear: expired.length, tasks: due.length, soon: soon.length };
  const parts = (['gear', 'tasks', 'soon'] as const)
    .filter((part) => counts[part] > 0)
    .map((part) => t(`home.overdue.${part}`, { count: counts[part], days: SOON_DAYS }));
  return parts.join(' · ') || t(anyTracked ? 'home.overdue.inHand' : 'home.overdue.howTo');
}

function countOf({ expired, due, soon, anyTracked }: Overdue): Flag {
  const count = expired.length + due.length;
  // Green only when there is something that could be overdue.
  const calm = soon.length ? 'caution' : anyTracked ? 'good' : 'accent';
  return { label: t('home.overdue.count', { count }), tone: count ? 'danger' : calm };
}

export function OverdueRow() {
  const navigation = useNavigation();
  const overdue = useOverdue();
  return (
    <RowCard>
      <StatusRow
        label={t('home.overdue.row')}
        summary={overdue ? summaryOf(overdue) : t('common.unknown')}
        flag={overdue && countOf(overdue)}
        onPress={() => navigation.navigate('Overdue')}
      />
    </RowCard>
  );
}
