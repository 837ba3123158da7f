import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import type { LatLon } from '../../lib/geo/sphere';
import { toWorld } from '../../lib/tiles/mercator';
import { CORNER, FIXED_ROW_FONT_SCALE } from '../../theme/sizes';
import { usePalette } from '../../theme/theme';
import { Text } from '../../ui/Text';
import { useChartInks } from '../inks';
import type { Marker } from '../scene';
import { discPath, pathsOf, SYMBOL_DP, symbolOf } from '../symbols';
import { spotOf, type Viewpoint } from '../viewpoint';
import type { Grip } from './fingers';
import { OWN_LAYER } from './layer';
import type { RimLabel } from './rimLabels';

/** A pin far out of sight waits here, since a huge translation upsets some phones. */
const OFFSTAGE_DP = 4000;
const LABEL_DP = 160;

type Live = { live: SharedValue<Viewpoint>; held: SharedValue<Grip | null> };

/** Stays on its position and keeps its size in every frame. */
function Pin({
  live,
  held,
  id,
  at,
  style,
  ...rest
}: PropsWithChildren<ViewProps & Live & { id?: string; at: LatLon }>) {
  const { x, y } = toWorld(at);
  const moving = useAnimatedStyle(() => {
    const grip = held.get();
    const spot = spotOf(live.get(), grip && grip.id === id ? grip : { x, y });
    const [translateX, translateY] = [
      Math.min(Math.max(spot.x, -OFFSTAGE_DP), OFFSTAGE_DP),
      Math.min(Math.max(spot.y, -OFFSTAGE_DP), OFFSTAGE_DP),
    ];
    return { transform: [{ translateX }, { translateY }] };
  });
  return <Animated.View style={[styles.pin, OWN_LAYER, style, moving]} {...rest} />;
}

export const MarkerPin = memo(function MarkerPin({ marker, ...pin }: Live & { marker: Marker }) {
  const { id, at, name, draggable, opacity, headingDeg } = marker;
  const ink = usePalette()[marker.ink];
  const { blank } = useChartInks();
  const half = SYMBOL_DP / 2;
  return (
    <Pin
      {...pin}
      id={id}
      at={at}
      testID={`marker-${id}`}
      {...(name ? { accessible: true, role: 'img', 'aria-label': name } : null)}
      style={[styles.marker, { opacity }, draggable && styles.grip]}
    >
      <Svg width={SYMBOL_DP} height={SYMBOL_DP} viewBox={`${-half} ${-half} ${SYMBOL_DP} ${SYMBOL_DP}`}>
        {draggable && (
          <Path
            d={discPath(half - 3)}
            fill={ink}
            fillOpacity={0.14}
            stroke={ink}
            strokeOpacity={0.7}
            strokeDasharray={[3, 3]}
          />
        )}
        <G transform={`rotate(${headingDeg ?? 0})`} strokeLinecap="round" strokeLinejoin="round">
          {pathsOf(symbolOf(marker), ink, blank).map((path, nth) => (
            <Path key={nth} {...path} />
          ))}
        </G>
      </Svg>
    </Pin>
  );
});

export const LabelPin = memo(function LabelPin({ label, ...pin }: Live & { label: RimLabel }) {
  const { page, [label.ink]: borderColor } = usePalette();
  return (
    <Pin {...pin} at={label.at} style={styles.label}>
      <View testID={`label-${label.id}`} style={[styles.pill, { backgroundColor: page, borderColor }]}>
        <Text kind="tab" ink={label.ink} numberOfLines={1} maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
          {label.text}
        </Text>
      </View>
    </Pin>
  );
});

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    height: SYMBOL_DP,
    marginTop: -SYMBOL_DP / 2,
    pointerEvents: 'none',
  },
  marker: { width: SYMBOL_DP, marginLeft: -SYMBOL_DP / 2 },
  grip: { pointerEvents: 'box-only', cursor: 'pointer' },
  label: { width: LABEL_DP, marginLeft: -LABEL_DP / 2, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingHorizontal: 7, paddingVertical: 2, borderWidth: 1, borderRadius: CORNER.round },
});
