import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Palette } from '../theme/palettes';
import { CORNER, FIXED_ROW_FONT_SCALE, SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type Tap } from './Touchable';

const LOOKS = {
  filled: { fill: 'accent', edge: 'accent', ink: 'onFill' },
  outlined: { fill: 'panel', edge: 'outline', ink: 'text' },
  plain: { ink: 'accent' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onFill' },
  dangerOutlined: { fill: 'panel', edge: 'danger', ink: 'danger' },
} satisfies Record<string, Look>;
type Look = { fill?: keyof Palette; edge?: keyof Palette; ink: keyof Palette };

type Props = {
  label: string;
  onPress: Tap;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

function useLook(name: keyof typeof LOOKS) {
  const palette = usePalette();
  const { fill, edge, ink }: Look = LOOKS[name];
  return {
    ink,
    surface: { backgroundColor: fill && palette[fill], borderColor: edge ? palette[edge] : 'transparent' },
  };
}

/** `grow` shares a row with other buttons; `huge` is for a thumb in the dark; `spoken` is a fuller name to read out. */
export function Button({
  label,
  look = 'filled',
  icon,
  grow,
  huge,
  spoken = label,
  style,
  ...rest
}: Props & { grow?: boolean; huge?: boolean; spoken?: string }) {
  const { ink, surface } = useLook(look);
  return (
    <Touchable
      aria-label={spoken}
      style={[styles.button, styles.padded, surface, grow && styles.grow, huge && styles.huge, style]}
      {...rest}
    >
      {icon && <Icon name={icon} ink={ink} size={huge ? 28 : 20} />}
      <Text
        kind={huge ? 'title' : 'strong'}
        role="none"
        ink={ink}
        centred
        maxFontSizeMultiplier={look === 'plain' ? FIXED_ROW_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read out, not shown. */
export function IconButton({ label, look = 'plain', icon, style, ...rest }: Props & { icon: IconName }) {
  const { ink, surface } = useLook(look);
  return (
    <Touchable aria-label={label} style={[styles.button, surface, style]} {...rest}>
      <Icon name={icon} ink={ink} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  padded: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  huge: { minHeight: 80, borderRadius: CORNER.card },
  label: { flexShrink: 1 },
});
