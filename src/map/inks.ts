import memoize from 'lodash/memoize';
import { interpolateColor } from 'react-native-reanimated';
import { PALETTES, type ThemeName } from '../theme/palettes';
import { useThemeName } from '../theme/theme';

const blend = (from: string, to: string, share: number) =>
  interpolateColor(share, [0, 1], [from, to], 'RGB', { gamma: 1 });

/** The chart's own colours are blends of the palette's, so night stays red and black. */
export const chartInksOf = memoize((theme: ThemeName) => {
  const { page, panel, divider, outline, accent, caution, cautionTint } = PALETTES[theme];
  const night = theme === 'night';
  const water = (share: number) => blend(page, accent, night ? share / 2 : share);
  return {
    blank: night ? page : blend(page, outline, 0.09),
    grid: night ? blend(page, divider, 0.4) : blend(page, outline, 0.24),
    paper: panel,
    land: blend(cautionTint, caution, night ? 0.27 : 0.12),
    shelf: water(0.18),
    slope: water(0.1),
    deep: water(0.03),
  };
});

export const useChartInks = () => chartInksOf(useThemeName());
