import { useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { t } from '../i18n';
import type { LengthUnit } from '../lib/units/measures';
import { SPACE, TOUCH_DP } from '../theme/sizes';
import { Controls } from './Controls';
import { clearingOf } from './framing';
import { useChartInks } from './inks';
import { Legend, LEGEND_DP } from './Legend';
import { MARGIN_DP, Plot } from './plot/Plot';
import type { ChartEvents, Framing, Scene } from './scene';
import { useGround } from './useGround';
import { useSteering } from './useSteering';
import type { Size } from './viewpoint';

export type ChartProps = ChartEvents & {
  scene: Scene;
  /** Null while there is nothing to show yet. */
  framing: Framing | null;
  /** A picture with no controls or gestures, always on our own plot. */
  still?: boolean;
};
type Props = ChartProps & { unit: LengthUnit };

function MeasuredChart({
  scene,
  framing,
  still,
  unit,
  size,
  coveredDp,
  onRegionChange,
  ...events
}: Props & { size: Size; coveredDp: number }) {
  const clearing = useMemo(
    () => clearingOf(size, { top: coveredDp, bottom: LEGEND_DP, controls: !still }),
    [size, coveredDp, still],
  );
  const { renderer, view, taken, onView, onTaken, zoomBy, refit } = useSteering({
    framing,
    size,
    clearing,
    onRegionChange,
  });
  const ground = useGround(scene, view, size, MARGIN_DP);
  const shared = { ref: renderer, scene, size, view, onView, onTaken, ...events };
  const warning = ground.overview
    ? t('map.notForNavigation')
    : ground.someMissing
      ? t('map.notDownloaded')
      : undefined;
  return (
    <>
      <Plot {...shared} ground={ground} clearing={clearing} unit={unit} still={still} />
      <Legend view={view} unit={unit} warning={warning} credits={ground.credits} />
      {!still && <Controls taken={taken} onRefit={refit} onZoom={zoomBy} onGoogle={false} />}
    </>
  );
}

/** Fills its parent. Its children stack at the top left. */
export function Chart({ children, ...props }: PropsWithChildren<Props>) {
  const [size, setSize] = useState<Size>();
  const [coveredDp, setCoveredDp] = useState(0);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    // A hidden screen measures nothing in the browser, and must keep its view.
    if (width && height && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return (
    <View testID="chart" onLayout={measure} style={[styles.chart, { backgroundColor: useChartInks().blank }]}>
      {size && <MeasuredChart {...props} size={size} coveredDp={coveredDp} />}
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.width && setCoveredDp(Math.round(layout.height))}
        style={[styles.corner, !props.still && styles.besideControls]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  corner: {
    alignItems: 'flex-start',
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'box-none',
  },
  besideControls: { marginRight: TOUCH_DP + SPACE.sm },
});
