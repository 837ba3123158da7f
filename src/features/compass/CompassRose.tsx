import range from 'lodash/range';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { t } from '../../i18n';
import { RAD } from '../../lib/geo/sphere';
import { FONT } from '../../theme/fonts';
import { usePalette } from '../../theme/theme';

const VIEW_BOX = '-100 -100 200 200';
/** So that the whole arrow shows on a phone on its side. */
const MOST_OF_HEIGHT = 0.5;
const RIM = 90;
const POINTS = ['N', 'E', 'S', 'W'] as const;

const onCard = (deg: number, radius: number) =>
  `${(radius * Math.sin(deg * RAD)).toFixed(1)} ${(-radius * Math.cos(deg * RAD)).toFixed(1)}`;
const TICKS = range(0, 360, 10)
  .map((deg) => `M${onCard(deg, RIM)}L${onCard(deg, deg % 30 ? RIM - 5 : RIM - 10)}`)
  .join('');
const ARROW = 'M0 -60L25 -14L9 -19L9 48L-9 48L-9 -19L-25 -14Z';
const LUBBER_MARK = 'M0 -86L7 -100L-7 -100Z';

type Props = { label: string; upDeg: SharedValue<number>; bearingDeg: number | null; live: boolean };

/** A card that turns under a fixed lubber mark. Its arrow is hollow while the bearing is not live. */
export function CompassRose({ label, upDeg, bearingDeg, live }: Props) {
  const { panel, outline, text, danger, accent } = usePalette();
  const maxWidth = useWindowDimensions().height * MOST_OF_HEIGHT;
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-upDeg.get()}deg` }] }), [upDeg]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.square, { maxWidth }]}>
      <Animated.View testID="compass-card" style={[StyleSheet.absoluteFill, turned]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Circle r={RIM} fill={panel} stroke={outline} strokeWidth={1.5} />
          <Path d={TICKS} stroke={outline} strokeWidth={1.5} />
          {POINTS.map((point, quarter) => (
            <SvgText
              key={point}
              y={-64}
              transform={`rotate(${quarter * 90})`}
              textAnchor="middle"
              fontFamily={FONT.bold}
              fontSize={16}
              fill={text}
            >
              {t(`compass.points.${point}`)}
            </SvgText>
          ))}
          {bearingDeg === null ? (
            <Circle r={8} fill="none" stroke={danger} strokeWidth={3} />
          ) : (
            <Path
              d={ARROW}
              transform={`rotate(${bearingDeg.toFixed(1)})`}
              fill={live ? danger : 'none'}
              stroke={danger}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </Animated.View>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path d={LUBBER_MARK} fill={accent} />
      </Svg>
    </View>
  );
}

// The card's square corners would otherwise widen the page as it turns.
const styles = StyleSheet.create({ square: { width: '58%', aspectRatio: 1, overflow: 'hidden' } });
