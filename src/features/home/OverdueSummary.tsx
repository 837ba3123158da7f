import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { SOON_DAYS } from '../../lib/safety/checklist';
import { Chip } from '../../ui/Chip';
import { Inline } from '../../ui/Stack';
import type { Flag } from '../../ui/StatusRow';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';
import { useOverdue } from './useOverdue';

type Overdue = NonNullable<ReturnType<typeof useOverdue>>;

function summaryOf({ expired, due, soon, anyTracked }: Overdue) {
  const counts = { gear: expired.length, tasks: due.length, soon: soon.length };
  const parts = (['gear', 'tasks', 'soon'] as const)
    .filter((part) => counts[part] > 0)
    .map((part) => t(`home.overdue.${part}`, { count: counts[part], days: SOON_DAYS }));
  return inLine(...parts) || t(anyTracked ? 'home.overdue.inHand' : 'home.overdue.howTo');
}

function countOf({ expired, due, soon, anyTracked }: Overdue): Flag {
  const count = expired.length + due.length;
  // Green only when there is something that could be overdue.
  const calm = soon.length ? 'caution' : anyTracked ? 'good' : 'accent';
  return { label: t('home.overdue.count', { count }), tone: count ? 'danger' : calm };
}

export function OverdueSummary() {
  const navigation = useNavigation();
  const overdue = useOverdue();
  const count = overdue && countOf(overdue);
  return (
    <SummaryCard
      label={t('home.overdue.row')}
      danger={count?.tone === 'danger'}
      onPress={() => navigation.navigate('Overdue')}
    >
      <Inline>{count && <Chip {...count} />}</Inline>
      <Text ink="quiet">{overdue ? summaryOf(overdue) : t('common.unknown')}</Text>
    </SummaryCard>
  );
}
