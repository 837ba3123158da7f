import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Tap } from './Touchable';

type Words = { label: string; summary?: string; icon?: IconName };

function RowWords({ label, summary, icon }: Words) {
  return (
    <>
      {icon && <Icon name={icon} ink="accent" />}
      <Stack gap="xs" grow>
        <Text kind="strong">{label}</Text>
        {!!summary && <Text kind="hint">{summary}</Text>}
      </Stack>
    </>
  );
}

/** A row that can be tapped ends in a chevron, unless `end` says otherwise. */
export function Row({ onPress, end, ...words }: Words & { onPress?: Tap; end?: ReactNode }) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowWords {...words} />
        {end}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowWords {...words} />
      {end === undefined ? <Icon name="chevron-right" ink="quiet" /> : end}
    </Touchable>
  );
}

/** Drawn by us, since the platforms' switches keep some white at night. */
export function SwitchRow({
  value,
  onChange,
  ...words
}: Words & { value: boolean; onChange: (on: boolean) => unknown }) {
  const { accent, outline, panel, onFill } = usePalette();
  const track = value
    ? ({ backgroundColor: accent, borderColor: accent, alignItems: 'flex-end' } as const)
    : { backgroundColor: panel, borderColor: outline };
  return (
    <Touchable
      role="switch"
      aria-label={words.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: value ? onFill : outline }]} />
      </View>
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
    minHeight: 56,
  },
  track: { width: 50, padding: 3, borderWidth: 2, borderRadius: CORNER.round },
  thumb: { width: 20, height: 20, borderRadius: CORNER.round },
});
