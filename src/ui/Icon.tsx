import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;
export const ICON_FONT = MaterialIcons.font;

type Props = { name: IconName; ink?: keyof Palette; size?: number };

export function Icon({ name, ink = 'text', size = 22 }: Props) {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}
