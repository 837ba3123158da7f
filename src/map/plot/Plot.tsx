import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { fromWorld, type WorldPoint } from '../../lib/tiles/mercator';
import type { LengthUnit } from '../../lib/units/measures';
import type { Clearing } from '../framing';
import { useChartInks } from '../inks';
import { GLIDE_MS, type RendererProps } from '../renderer';
import type { Circle } from '../scene';
import type { Backdrop } from '../useBackdrop';
import { Drawing, isDrawn } from './Drawing';
import { Grid } from './Grid';
import { MovingSheet } from './MovingSheet';
import { LabelPin, MarkerPin } from './Pins';
import { rimLabels } from './rimLabels';
import { ringsOf } from '../rings';
import { Tiles } from './Tiles';
import { useGrips } from './useGrips';
import { useLiveView } from './useLiveView';
import { useTouches } from './useTouches';
import { useWheel } from './useWheel';

/** The sheet is drawn this far past each edge, so that a pan uncovers nothing blank. */
export const MARGIN_DP = 200;
const NO_CIRCLES: readonly Circle[] = [];

type Props = RendererProps & { backdrop: Backdrop; clearing: Clearing; unit: LengthUnit; still?: boolean };

/** Our own renderer, which needs no key and no network. */
export function Plot({ ref, scene, size, view, backdrop, clearing, unit, still, onTaken, ...events }: Props) {
  const surface = useRef<View>(null);
  const { blank } = useChartInks();
  const liveView = useLiveView(view, events.onView);
  const { live, glide, jump } = liveView;
  useImperativeHandle(ref, () => ({
    goTo: (target, gliding) => (gliding ? glide(target, GLIDE_MS) : jump(target)),
  }));

  const { grips, held, onDrop } = useGrips(scene.markers, events.onMarkerDragEnd);
  const onPress = useLatestCallback((point: WorldPoint) => events.onLongPress(fromWorld(point)));
  const touches = useTouches({ view: liveView, size, grips, held, onTaken, onDrop, onPress });
  useWheel(surface, { view: liveView, size, onTaken, still });

  const sheet = useMemo(
    () => ({ width: size.width + 2 * MARGIN_DP, height: size.height + 2 * MARGIN_DP }),
    [size],
  );
  const { circles = NO_CIRCLES, lines } = scene;
  const centre = scene.rings?.centre;
  const rings = useMemo(
    () => (centre ? ringsOf(centre, circles, view, sheet, unit) : NO_CIRCLES),
    [centre, circles, view, sheet, unit],
  );
  const labels = useMemo(
    () => rimLabels({ circles, rings, lines }, view, clearing),
    [circles, rings, lines, view, clearing],
  );

  const picture = (
    <View
      ref={surface}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: blank }, still && styles.still]}
    >
      <Grid live={live} size={size} />
      <MovingSheet live={live} view={view} marginDp={MARGIN_DP}>
        <Tiles backdrop={backdrop} view={view} sheet={sheet} />
        <Drawing
          scene={scene}
          rings={rings}
          ringLabels={labels.rings}
          cased={backdrop.hasPictures}
          view={view}
          sheet={sheet}
        />
      </MovingSheet>
      {labels.circles.map((label) => (
        <LabelPin key={label.id} label={label} live={live} held={held} />
      ))}
      {scene.markers
        ?.filter((marker) => !isDrawn(marker))
        .map((marker) => (
          <MarkerPin key={marker.id} marker={marker} live={live} held={held} />
        ))}
    </View>
  );
  return still ? picture : <GestureDetector gesture={touches}>{picture}</GestureDetector>;
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
