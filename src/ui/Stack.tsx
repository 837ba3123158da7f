import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';
import { SPACE } from '../theme/sizes';

type Props = ComponentPropsWithRef<typeof View> & { gap?: keyof typeof SPACE; grow?: boolean };

/** Children one under another. */
export function Stack({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[{ gap: SPACE[gap] }, grow && { flex: 1, minWidth: 0 }, style]} {...rest} />;
}

type InlineProps = Props & { wrap?: boolean; align?: 'center' | 'flex-start' | 'stretch' };

/** Children side by side. */
export function Inline({ gap = 'sm', wrap, align = 'center', style, ...rest }: InlineProps) {
  const row = { flexDirection: 'row', alignItems: align, flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack gap={gap} style={[row, style]} {...rest} />;
}
