import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, TOUCH_DP } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { FormScroll } from './FormScroll';

/** With less height than this the keyboard is up, and the fields need the room more than the chart. */
const CRAMPED_DP = 360;

type Props = PropsWithChildren<{
  chart: ReactNode;
  /** Stays in view under the dock. */
  actions?: ReactNode;
  /** The least share of the height that the chart keeps when stacked. */
  chartShare?: `${number}%`;
}>;

/** A chart edge to edge, with its dock (the children) underneath, or in a side panel in landscape. */
export function ChartFrame({ chart, actions, chartShare = '45%', children }: Props) {
  const { width, height } = useWindowDimensions();
  const { divider } = usePalette();
  const [cramped, setCramped] = useState(false);
  const beside = width > height;
  return (
    <View
      style={[styles.fill, beside && styles.row]}
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED_DP)}
    >
      <View style={[styles.fill, !beside && { minHeight: cramped ? TOUCH_DP : chartShare }]}>{chart}</View>
      <View style={[beside ? styles.panel : styles.dock, { borderColor: divider }]}>
        <FormScroll inside={styles.inside}>{children}</FormScroll>
        {!!actions && (
          <View style={[styles.inside, styles.actions, { borderColor: divider }]}>{actions}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  dock: { flexShrink: 1, borderTopWidth: 1 },
  panel: { width: '30%', minWidth: 364, maxWidth: 400, borderLeftWidth: 1 },
  inside: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  actions: { borderTopWidth: 1 },
});
