import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { SOON_DAYS } from '../../lib/safety/checklist';
import { SPACE } from '../../theme/sizes';
import { useCardSurface } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { useStatusLook } from '../../ui/status';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useOverdue } from './useOverdue';

function summaryOf({ expired, due, soon, anyTracked }: NonNullable<ReturnType<typeof useOverdue>>) {
  const counts = { gear: expired.length, tasks: due.length, soon: soon.length };
  const parts = (['gear', 'tasks', 'soon'] as const)
    .filter((part) => counts[part] > 0)
    .map((part) => t(`home.overdue.${part}`, { count: counts[part], days: SOON_DAYS }));
  return parts.join(' · ') || t(anyTracked ? 'home.overdue.inHand' : 'home.overdue.howTo');
}

export function OverdueRow() {
  const navigation = useNavigation();
  const overdue = useOverdue();
  const count = overdue && overdue.expired.length + overdue.due.length;
  const danger = useStatusLook('danger');
  const calmInk = overdue?.soon.length ? 'caution' : 'accent';
  return (
    <Touchable
      onPress={() => navigation.navigate('Overdue')}
      style={[useCardSurface(), styles.row, !!count && danger.surface]}
    >
      <Icon
        name={count ? danger.icon : overdue?.soon.length ? 'warning-amber' : 'event-available'}
        ink={count ? danger.ink : calmInk}
      />
      <Stack gap="xs" grow>
        <Text kind="strong" ink={count ? danger.ink : 'text'}>
          {count === undefined ? t('home.overdue.title') : t('home.overdue.count', { count })}
        </Text>
        <Text kind="hint" ink={count ? danger.bodyInk : 'quiet'}>
          {overdue ? summaryOf(overdue) : t('common.unknown')}
        </Text>
      </Stack>
      <Icon name="chevron-right" ink={count ? danger.ink : 'quiet'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
