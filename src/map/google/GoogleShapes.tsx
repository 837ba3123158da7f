import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle as MapCircle, Polygon, Polyline } from 'react-native-maps';
import { pointAt, type LatLon } from '../../lib/geo/sphere';
import { PALETTES } from '../../theme/palettes';
import { circleOutline, wedgeOutline } from '../outlines';
import type { Circle, Line, Stroke, Wedge } from '../scene';
import { dashesOf, widthOf } from '../symbols';
import { toLatLng } from './coordinates';

const Z = { wedge: 1, circle: 2, line: 3 };
/** Google draws nothing for a line of one point, so that is given this length. */
const DOT_DP = 1;

type Scaled = { metresPerDp: number };

/** Imagery of the sea is dark, so the dark theme's bright inks serve by day too. */
const colourOf = ({ ink }: Stroke, opacity = 1) =>
  PALETTES.dark[ink].slice(0, 7) +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

type TraceProps = Scaled & { points: readonly LatLon[]; look: Stroke; zIndex: number };

function Trace({ points, look, zIndex, metresPerDp }: TraceProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  // Dashes are in pixels on Android, and in metres on iOS.
  const perDp = Platform.OS === 'android' ? PixelRatio.get() : metresPerDp;
  // iOS ignores an empty array, and would keep the old line.
  if (coordinates.length < 2) return null;
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={colourOf(look, look.opacity)}
      strokeWidth={widthOf(look)}
      lineDashPattern={dashesOf(look)?.map((dp) => dp * perDp)}
      lineCap={look.dashed ? 'butt' : 'round'}
      zIndex={zIndex}
    />
  );
}

export const GoogleLine = memo(function GoogleLine({
  line,
  nth,
  metresPerDp,
}: Scaled & { line: Line; nth: number }) {
  const [first, second] = line.points;
  const points = first && !second ? [first, pointAt(first, 90, DOT_DP * metresPerDp)] : line.points;
  return <Trace points={points} look={line} zIndex={Z.line + nth} metresPerDp={metresPerDp} />;
});

export const GoogleCircle = memo(function GoogleCircle({ circle, metresPerDp }: Scaled & { circle: Circle }) {
  const { centre, radiusM, dashed } = circle;
  return (
    <>
      <MapCircle
        center={toLatLng(centre)}
        radius={radiusM}
        fillColor={colourOf(circle, circle.fillOpacity ?? 0)}
        strokeColor={colourOf(circle, dashed ? 0 : circle.opacity)}
        // Android takes this one width in pixels.
        strokeWidth={widthOf(circle) * (Platform.OS === 'android' ? PixelRatio.get() : 1)}
        zIndex={Z.circle}
      />
      {dashed && (
        <Trace
          points={circleOutline(centre, radiusM, metresPerDp)}
          look={circle}
          zIndex={Z.circle}
          metresPerDp={metresPerDp}
        />
      )}
    </>
  );
});

/** Its edge is a line of its own, since polygons are reported not to draw on iOS. */
export const GoogleWedge = memo(function GoogleWedge({ wedge, metresPerDp }: Scaled & { wedge: Wedge }) {
  const outline = wedgeOutline(wedge, metresPerDp);
  return (
    <>
      <Polygon
        coordinates={outline.map(toLatLng)}
        fillColor={colourOf(wedge, wedge.fillOpacity ?? 0)}
        strokeColor={colourOf(wedge, 0)}
        zIndex={Z.wedge}
      />
      <Trace points={outline} look={wedge} zIndex={Z.wedge} metresPerDp={metresPerDp} />
    </>
  );
});
