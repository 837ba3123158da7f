import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import { circleOutline, wedgeOutline } from '../outlines';
import type { Circle, Line, Marker, Scene, Stroke, Wedge } from '../scene';
import { dashesOf, discPath, HOLLOW_RADIUS_DP, widthOf } from '../symbols';
import { metresPerDpOf, spotAt, type Size, type Viewpoint } from '../viewpoint';
import { areaPath, linePath, tenth } from './paths';

type Placed = { view: Viewpoint; sheet: Size };

function Inked({ id, path, look }: { id: string; path: string; look: Stroke & { fillOpacity?: number } }) {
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

const DrawnCircle = memo(function DrawnCircle({ circle, view, sheet }: Placed & { circle: Circle }) {
  const outline = circleOutline(circle.centre, circle.radiusM, metresPerDpOf(view, circle.centre));
  return <Inked id={`circle-${circle.id}`} path={areaPath(outline, view, sheet)} look={circle} />;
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

export function Drawing({ scene, rings, ...placed }: Placed & { scene: Scene; rings: readonly Circle[] }) {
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
