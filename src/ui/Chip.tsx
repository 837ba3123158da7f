import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { CORNER, SPACE } from '../theme/sizes';
import { Icon, type IconName } from './Icon';
import { useStatusLook } from './status';
import { Text } from './Text';
import { Touchable, type Tap } from './Touchable';

type Props = { label: string; tone?: Tone; icon?: IconName; onPress?: Tap };

/** A status pill: small as a badge, a full target when it can be tapped. */
export function Chip({ label, tone = 'accent', icon, onPress }: Props) {
  const look = useStatusLook(tone);
  const words = (
    <>
      <Icon name={icon ?? look.icon} ink={look.ink} size={onPress ? 18 : 15} />
      <Text kind="chip" ink={look.ink} style={styles.label}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={[styles.pill, styles.target, look.surface]}>
      {words}
    </Touchable>
  ) : (
    <View style={[styles.pill, look.surface]}>{words}</View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.round,
  },
  target: { paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
});
