const light = {
  page: '#F1F5F7',
  panel: '#FCFEFF',
  divider: '#CFDBE1',
  outline: '#6B8490',
  text: '#0C2531',
  quiet: '#435E6B',
  accent: '#04628C',
  accentTint: '#DCEEF6',
  good: '#11683F',
  goodTint: '#DEF2E6',
  caution: '#804D00',
  cautionTint: '#FCEFD2',
  danger: '#B3141F',
  dangerTint: '#FCE5E4',
  /** A label on accent, good, caution or danger. */
  onFill: '#FFFFFF',
  mob: '#C8101E',
  onMob: '#FFFFFF',
  scrim: '#000000A0',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#07151D',
  panel: '#11262F',
  divider: '#28424E',
  outline: '#668794',
  text: '#EAF3F6',
  quiet: '#A9C1CB',
  accent: '#55BDEB',
  accentTint: '#123849',
  good: '#62D394',
  goodTint: '#10362A',
  caution: '#F5BE5B',
  cautionTint: '#3A2D10',
  danger: '#FF8078',
  dangerTint: '#41191B',
  onFill: '#07151D',
  mob: '#D9202B',
  onMob: '#FFFFFF',
  scrim: '#000000A0',
};

const [RED, DIM_RED, BLACK] = ['#FF0000', '#EE0000', '#000000'];

const night: Palette = {
  page: BLACK,
  panel: BLACK,
  divider: '#660000',
  outline: '#C00000',
  text: RED,
  quiet: DIM_RED,
  accent: RED,
  accentTint: BLACK,
  good: DIM_RED,
  goodTint: BLACK,
  caution: RED,
  cautionTint: BLACK,
  danger: RED,
  dangerTint: BLACK,
  onFill: BLACK,
  mob: RED,
  onMob: BLACK,
  scrim: '#000000C8',
};

export const PALETTES = { light, dark, night };
export type ThemeName = keyof typeof PALETTES;

/** Colours that have a tint to stand on. */
export type Tone = 'accent' | 'good' | 'caution' | 'danger';
