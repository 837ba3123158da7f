import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Tap } from './Touchable';

export type Flag = { label: string; tone: Tone };
type Props = { label: string; summary: string; flag?: Flag; start?: ReactNode; onPress: Tap };

/** A row whose flag stands under its words, and tints it when in danger. `start` is a control of its own. */
export function StatusRow({ label, summary, flag, start, onPress }: Props) {
  const { dangerTint } = usePalette();
  return (
    <View style={[styles.row, flag?.tone === 'danger' && { backgroundColor: dangerTint }]}>
      {start}
      <Touchable onPress={onPress} style={[styles.row, styles.target, !start && styles.alone]}>
        <Stack gap="xs" grow style={styles.words}>
          <Text kind="strong" style={styles.wraps}>
            {label}
          </Text>
          <Text kind="hint">{summary}</Text>
          {flag && <Chip {...flag} />}
        </Stack>
        <Icon name="chevron-right" ink="quiet" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md, paddingRight: SPACE.lg },
  alone: { paddingLeft: SPACE.lg },
  words: { alignItems: 'flex-start' },
  wraps: { maxWidth: '100%' },
});
