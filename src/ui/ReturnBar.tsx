import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { SPACE } from '../theme/sizes';
import { Icon, type IconName } from './Icon';
import { useStatusLook } from './status';
import { Text } from './Text';
import { Touchable, type Tap } from './Touchable';

type Props = { icon: IconName; tone: Tone; text: string; onPress: Tap };

/** The slim bar that leads back to something that is running. */
export function ReturnBar({ icon, tone, text, onPress }: Props) {
  const { ink, surface } = useStatusLook(tone);
  return (
    <Touchable aria-label={text} onPress={onPress} style={[surface, styles.bar]}>
      <Icon name={icon} ink={ink} size={20} />
      <Text kind="chip" ink={ink} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderWidth: 0,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
