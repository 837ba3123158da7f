import { useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { t } from '../i18n';
import type { LatLon } from '../lib/geo/sphere';
import type { LengthUnit } from '../lib/units/measures';
import { SPACE, TOUCH_DP } from '../theme/sizes';
import { Controls } from './Controls';
import { clearingOf } from './framing';
import { GoogleChart } from './google/GoogleChart';
import { useChartInks } from './inks';
import { Legend, LEGEND_DP } from './Legend';
import { MARGIN_DP, Plot } from './plot/Plot';
import type { GoogleChoice } from './renderer';
import type { ChartEvents, Framing, Scene } from './scene';
import { useBackdrop } from './useBackdrop';
import { useSteering } from './useSteering';
import type { Size } from './viewpoint';

export type ChartProps = ChartEvents & {
  scene: Scene;
  /** Null while there is nothing to show yet. */
  framing: Framing | null;
  /** A picture with no controls or gestures, always on our own plot. */
  still?: boolean;
};
type Props = ChartProps & { unit: LengthUnit; google?: GoogleChoice };

/** Google's terms keep its logo, at the bottom left, in sight. */
const LOGO_DP = 30;

function MeasuredChart(props: Props & { size: Size; coveredDp: number }) {
  const { scene, framing, still, unit, google, size, coveredDp, onRegionChange } = props;
  const onGoogle = !!google?.mount?.loaded;
  const clearing = useMemo(
    () => clearingOf(size, { top: coveredDp, bottom: LEGEND_DP, controls: !still }),
    [size, coveredDp, still],
  );
  const { renderer, view, taken, onView, onTaken, zoomBy, refit } = useSteering({
    framing,
    size,
    clearing,
    onGoogle,
    onRegionChange,
  });
  const backdrop = useBackdrop(
    { tiles: scene.tiles, overview: onGoogle ? undefined : scene.overview },
    view,
    size,
    onGoogle ? 0 : MARGIN_DP,
  );

  const onMarkerDragEnd = useLatestCallback((id: string, at: LatLon) => {
    // The scene may have locked the marker since the finger came down.
    if (scene.markers?.some((marker) => marker.id === id && marker.draggable))
      props.onMarkerDragEnd?.(id, at);
  });
  const onLongPress = useLatestCallback((at: LatLon) => {
    if (!props.onLongPress) return;
    // Whatever the press places must stay under the finger.
    onTaken();
    props.onLongPress(at);
  });

  const shared = { scene, size, view, onView, onTaken, onMarkerDragEnd, onLongPress };
  const gridShows = backdrop.someMissing && !(onGoogle && scene.satellite);
  const warning = backdrop.overview
    ? t('map.notForNavigation')
    : gridShows
      ? t('map.notDownloaded')
      : undefined;
  return (
    <>
      {google?.mount && (
        <GoogleChart {...shared} ref={onGoogle ? renderer : undefined} mount={google.mount} unit={unit} />
      )}
      {!onGoogle && (
        <Plot {...shared} ref={renderer} backdrop={backdrop} clearing={clearing} unit={unit} still={still} />
      )}
      <Legend
        view={view}
        unit={unit}
        warning={warning}
        credits={backdrop.credits}
        liftDp={onGoogle ? LOGO_DP : 0}
      />
      {!still && (
        <Controls
          taken={taken}
          onRefit={refit}
          onZoom={zoomBy}
          onGoogle={onGoogle}
          onSwitch={google?.onSwitch}
        />
      )}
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
    <View
      testID="chart"
      role="group"
      aria-label={t('map.chart')}
      onLayout={measure}
      style={[styles.chart, { backgroundColor: useChartInks().blank }]}
    >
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
