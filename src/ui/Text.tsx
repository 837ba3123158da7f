import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONT } from '../theme/fonts';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/theme';

const kinds = StyleSheet.create({
  giant: { fontFamily: FONT.bold, fontSize: 56, fontVariant: ['tabular-nums'] },
  readout: { fontFamily: FONT.bold, fontSize: 28, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONT.bold, fontSize: 22 },
  section: { fontFamily: FONT.bold, fontSize: 18 },
  strong: { fontFamily: FONT.medium, fontSize: 16 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  hint: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT.bold, fontSize: 13 },
  label: { fontFamily: FONT.bold, fontSize: 12, letterSpacing: 0.4, textTransform: 'uppercase' },
  tab: { fontFamily: FONT.bold, fontSize: 11 },
});

type Props = TextProps & { kind?: keyof typeof kinds; ink?: keyof Palette; centred?: boolean };

export function Text({ kind = 'body', ink, centred, style, ...rest }: Props) {
  const color = usePalette()[ink ?? (kind === 'hint' || kind === 'label' ? 'quiet' : 'text')];
  return (
    <NativeText
      role={kind === 'title' || kind === 'section' ? 'heading' : undefined}
      style={[kinds[kind], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
