import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { FONT } from '../../theme/fonts';
import type { Palette } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { Scrubber, type Scrubbing } from './Scrubber';

type Span = readonly [number, number];
type Point = readonly [x: number, y: number];

/** A line in unbroken runs, with a gap between each. Keep its identity, and it is not worked out again. */
export type Curve = {
  runs: readonly (readonly Point[])[];
  ink: keyof Palette;
  widthDp?: number;
  dashed?: boolean;
  filled?: boolean;
};
/** A dot at `y`, or without one a rule from top to bottom. */
export type GraphMark = { x: number; y?: number; ink: keyof Palette; dashed?: boolean };
type Tick = { at: number; label: string };

type Props = {
  /** Read out by screen readers. */
  label: string;
  heightDp: number;
  x: Span;
  y: Span;
  xTicks?: readonly Tick[];
  yTicks?: readonly Tick[];
  curves: readonly Curve[];
  marks?: readonly GraphMark[];
  scrub?: Scrubbing;
};

const LABEL_DP = 11;
const EDGE_DP = 6;
const DASHES = '5 4';

/** About `count` round values within a span, labelled. */
export const roundTicks = (span: Span, count: number, write: (value: number) => string): Tick[] =>
  scaleLinear(span, [0, 1])
    .ticks(count)
    .map((at) => ({ at, label: write(at) }));

type Scale = (value: number) => number;

const CurvePath = memo(function CurvePath({
  curve,
  toX,
  toY,
  floorDp,
}: {
  curve: Curve;
  toX: Scale;
  toY: Scale;
  floorDp: number;
}) {
  const colour = usePalette()[curve.ink];
  const [x, y] = [(point: Point) => toX(point[0]), (point: Point) => toY(point[1])];
  const pathOf = (shape: (run: Iterable<Point>) => string | null) =>
    curve.runs.map((run) => shape(run) ?? '').join('');
  return (
    <G>
      {curve.filled && <Path d={pathOf(area<Point>(x, floorDp, y).digits(1))} fill={colour} opacity={0.16} />}
      <Path
        d={pathOf(line<Point>(x, y).digits(1))}
        fill="none"
        stroke={colour}
        strokeWidth={curve.widthDp ?? 2}
        strokeDasharray={curve.dashed ? DASHES : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
});

export function Graph({
  label,
  heightDp,
  x: [x0, x1],
  y: [y0, y1],
  xTicks = [],
  yTicks = [],
  curves,
  marks = [],
  scrub,
}: Props) {
  const palette = usePalette();
  const [widthDp, setWidthDp] = useState(0);
  const leftDp = EDGE_DP + Math.max(0, ...yTicks.map((tick) => 0.65 * LABEL_DP * tick.label.length));
  const rightDp = Math.max(leftDp + 1, widthDp - EDGE_DP);
  const floorDp = heightDp - (xTicks.length ? LABEL_DP + EDGE_DP : 1);
  const toX = useMemo(() => scaleLinear([x0, x1], [leftDp, rightDp]).clamp(true), [x0, x1, leftDp, rightDp]);
  const toY = useMemo(() => scaleLinear([y0, y1], [floorDp, EDGE_DP]), [y0, y1, floorDp]);
  const lettering = { fill: palette.quiet, fontFamily: FONT.regular, fontSize: LABEL_DP };
  const anchorOf = (atDp: number) =>
    atDp < 2 * LABEL_DP ? 'start' : atDp > widthDp - 2 * LABEL_DP ? 'end' : 'middle';

  return (
    <View
      testID="graph"
      style={{ height: heightDp }}
      onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
      {...(!scrub && { accessible: true, role: 'img', 'aria-label': label })}
    >
      <Svg width={widthDp} height={heightDp}>
        <Line x1={leftDp} x2={rightDp} y1={floorDp} y2={floorDp} stroke={palette.outline} />
        {yTicks.map((tick) => (
          <G key={tick.at} y={toY(tick.at)}>
            <Line x1={leftDp} x2={rightDp} stroke={palette.divider} />
            <Text {...lettering} x={leftDp - 4} y={4} textAnchor="end">
              {tick.label}
            </Text>
          </G>
        ))}
        {xTicks.map((tick) => (
          <G key={tick.at} x={toX(tick.at)}>
            <Line y1={EDGE_DP} y2={floorDp} stroke={palette.divider} />
            <Text {...lettering} y={heightDp - 3} textAnchor={anchorOf(toX(tick.at))}>
              {tick.label}
            </Text>
          </G>
        ))}
        {curves.map((curve, i) => (
          <CurvePath key={i} curve={curve} toX={toX} toY={toY} floorDp={floorDp} />
        ))}
        {marks.map(({ x, y, ink, dashed }, i) =>
          y === undefined ? (
            <Line
              key={i}
              x1={toX(x)}
              x2={toX(x)}
              y1={0}
              y2={floorDp}
              stroke={palette[ink]}
              strokeWidth={1.5}
              strokeDasharray={dashed ? DASHES : undefined}
            />
          ) : (
            <Circle key={i} cx={toX(x)} cy={toY(y)} r={4} fill={palette[ink]} />
          ),
        )}
      </Svg>
      {scrub && (
        <Scrubber
          {...scrub}
          label={label}
          from={x0}
          to={x1}
          leftDp={leftDp}
          rightDp={rightDp}
          heightDp={floorDp}
        />
      )}
    </View>
  );
}
