import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export function useCardSurface() {
  const { panel, divider } = usePalette();
  return { backgroundColor: panel, borderColor: divider, borderWidth: 1, borderRadius: CORNER.card };
}

export function Card({ children }: PropsWithChildren) {
  return <Stack style={[useCardSurface(), { padding: SPACE.lg }]}>{children}</Stack>;
}

export function Hairline() {
  return <View style={{ height: 1, backgroundColor: usePalette().divider }} />;
}

/** One card of hairline-separated rows. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <View style={[useCardSurface(), styles.clipped]}>
      {Children.toArray(children).map((row, i) => (
        <Fragment key={(row as { key: string }).key}>
          {i > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Heading({ title }: { title: string }) {
  return (
    <Inline>
      <View style={[styles.bar, { backgroundColor: usePalette().accent }]} />
      <Text kind="section" style={styles.heading}>
        {title}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  bar: { width: 4, height: 22, borderRadius: 2 },
  heading: { flexShrink: 1 },
});
