import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { useCardSurface } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Tap } from './Touchable';

type Props = PropsWithChildren<{ label: string; danger?: boolean; onPress: Tap }>;

/** A module in brief, which leads to it. */
export function SummaryCard({ label, danger, onPress, children }: Props) {
  const { dangerTint } = usePalette();
  return (
    <Touchable
      onPress={onPress}
      style={[useCardSurface(), styles.card, danger && { backgroundColor: dangerTint }]}
    >
      <Stack gap="xs" grow>
        <Text kind="label">{label}</Text>
        {children}
      </Stack>
      <Icon name="chevron-right" ink="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
