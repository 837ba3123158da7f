import type { Palette, Tone } from '../theme/palettes';
import { usePalette, useThemeName } from '../theme/theme';
import type { IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  accent: 'info-outline',
  good: 'check-circle-outline',
  caution: 'warning-amber',
  danger: 'error',
};

/** At night all tones are red, so danger is told from caution by being filled. */
export function useStatusLook(tone: Tone) {
  const palette = usePalette();
  const filled = useThemeName() === 'night' && tone === 'danger';
  const ink: keyof Palette = filled ? 'onFill' : tone;
  const surface = {
    backgroundColor: palette[filled ? tone : (`${tone}Tint` as const)],
    borderColor: palette[tone],
    borderWidth: 1,
  };
  return { icon: ICONS[tone], ink, bodyInk: filled ? ink : ('text' as const), surface };
}
