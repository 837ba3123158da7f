import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { FONT } from '../../theme/fonts';
import { usePalette } from '../../theme/theme';
import { useChartInks } from '../inks';
import { circleOutline, wedgeOutline } from '../outlines';
import type { Circle, Line, Marker, Scene, Stroke, Wedge } from '../scene';
import { dashesOf, discPath, HOLLOW_RADIUS_DP, widthOf } from '../symbols';
import { metresPerDpOf, spotAt, type Size, type Viewpoint } from '../viewpoint';
import { areaPath, linePath, tenth } from './paths';
import type { RimLabel } from './rimLabels';

/** The room that a letter of a ring's label takes, with its share of the margin. */
const LETTER_DP = 8;

type Placed = { view: Viewpoint; sheet: Size };

const circlePath = ({ centre, radiusM }: Circle, view: Viewpoint, sheet: Size) =>
  areaPath(circleOutline(centre, radiusM, metresPerDpOf(view, centre)), view, sheet);

function Inked({ id, path, look }: { id?: string; path: string; look: Stroke & { fillOpacity?: number } }) {
  const colour = usePalette()[look.ink];
  if (!path) return null;
  return (
    <Path
      testID={id}
      d={path}
      stroke={colour}
      strokeWidth={widthOf(look)}
      strokeOpacity={look.opacity}
      strokeDasharray={dashesOf(look)}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={look.fillOpacity ? colour : 'none'}
      fillOpacity={look.fillOpacity}
    />
  );
}

const DrawnLine = memo(function DrawnLine({ line, view, sheet }: Placed & { line: Line }) {
  return <Inked id={`line-${line.id}`} path={linePath(line.points, view, sheet)} look={line} />;
});

/** Tiles come in any colour, so over them a line needs an edge of the page's to be seen. */
const Casing = memo(function Casing({ of, view, sheet }: Placed & { of: Line | Circle }) {
  const path = 'points' in of ? linePath(of.points, view, sheet) : circlePath(of, view, sheet);
  const look = { ink: 'page', widthDp: widthOf(of) + 2.5, opacity: 0.8 * (of.opacity ?? 1) } as const;
  return <Inked path={path} look={look} />;
});

/** On the sheet, so that it lies under the trail. */
function RingLabel({ label }: { label: RimLabel }) {
  const { x, y } = label.spot;
  const { blank } = useChartInks();
  const width = label.text.length * LETTER_DP;
  return (
    <>
      <Rect x={x - width / 2} y={y - 8} width={width} height={16} rx={5} fill={blank} />
      <Text
        x={x}
        y={y + 4}
        fontFamily={FONT.medium}
        fontSize={11}
        textAnchor="middle"
        testID={`label-${label.id}`}
        fill={usePalette().quiet}
      >
        {label.text}
      </Text>
    </>
  );
}

const DrawnCircle = memo(function DrawnCircle({ circle, view, sheet }: Placed & { circle: Circle }) {
  return <Inked id={`circle-${circle.id}`} path={circlePath(circle, view, sheet)} look={circle} />;
});

const DrawnWedge = memo(function DrawnWedge({ wedge, view, sheet }: Placed & { wedge: Wedge }) {
  const outline = wedgeOutline(wedge, metresPerDpOf(view, wedge.centre));
  return <Inked id={`wedge-${wedge.id}`} path={areaPath(outline, view, sheet)} look={wedge} />;
});

const DrawnHollow = memo(function DrawnHollow({ marker, view, sheet }: Placed & { marker: Marker }) {
  const { x, y } = spotAt(view, marker.at);
  if (Math.abs(x) > sheet.width / 2 || Math.abs(y) > sheet.height / 2) return null;
  const path = discPath(HOLLOW_RADIUS_DP, tenth(x), tenth(y));
  return <Inked id={`marker-${marker.id}`} path={path} look={{ ...marker, widthDp: 1.25 }} />;
});

/** Hollow marks come by the dozen, so they are drawn on the sheet; other markers are pinned over it. */
export const isDrawn = (marker: Marker) => marker.symbol === 'hollow' && !marker.draggable;

type Props = Placed & {
  scene: Scene;
  rings: readonly Circle[];
  ringLabels: readonly RimLabel[];
  cased: boolean;
};

export function Drawing({ scene, rings, ringLabels, cased, ...placed }: Props) {
  const { width, height } = placed.sheet;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      {rings.map((ring) => (
        <DrawnCircle key={ring.id} circle={ring} {...placed} />
      ))}
      {ringLabels.map((label) => (
        <RingLabel key={label.id} label={label} />
      ))}
      {cased && scene.circles?.map((circle) => <Casing key={circle.id} of={circle} {...placed} />)}
      {cased && scene.lines?.map((line) => <Casing key={line.id} of={line} {...placed} />)}
      {scene.wedges?.map((wedge) => (
        <DrawnWedge key={wedge.id} wedge={wedge} {...placed} />
      ))}
      {scene.circles?.map((circle) => (
        <DrawnCircle key={circle.id} circle={circle} {...placed} />
      ))}
      {scene.lines?.map((line) => (
        <DrawnLine key={line.id} line={line} {...placed} />
      ))}
      {scene.markers?.filter(isDrawn).map((marker) => (
        <DrawnHollow key={marker.id} marker={marker} {...placed} />
      ))}
    </Svg>
  );
}
