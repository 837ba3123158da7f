import { polygon, polyline } from 'lineclip';
import type { LatLon } from '../../lib/geo/sphere';
import { extentOf, worldLine, type Size, type Viewpoint } from '../viewpoint';

type Point = [x: number, y: number];

/** Shapes are cut this far outside the sheet, so that the cut is never seen. */
const BLEED_DP = 12;

function project(points: readonly LatLon[], view: Viewpoint): Point[] {
  const line = worldLine(points);
  const x = view.x + Math.round(extentOf(line).middle.x - view.x);
  return line.map((point) => [(point.x - x) / view.perDp, (point.y - view.y) / view.perDp]);
}

function boxOf({ width, height }: Size): [number, number, number, number] {
  const [x, y] = [width / 2 + BLEED_DP, height / 2 + BLEED_DP];
  return [-x, -y, x, y];
}

export const tenth = (dp: number) => Math.round(dp * 10) / 10;
const write = (run: Point[]) => `M${run.map(([x, y]) => `${tenth(x)} ${tenth(y)}`).join('L')}`;

// Paths are in dp from the middle of the sheet, and cut to it: phones draw in 32-bit floats, and a long track at
// zoom 22 is millions of dp across.

/** A line of one point is a dot. */
export function linePath(points: readonly LatLon[], view: Viewpoint, sheet: Size): string {
  const line = project(points, view);
  const [first] = line;
  if (!first) return '';
  if (line.length === 1) line.push([first[0] + 0.1, first[1]]);
  return polyline(line, boxOf(sheet)).map(write).join('');
}

export function areaPath(outline: readonly LatLon[], view: Viewpoint, sheet: Size): string {
  const cut = polygon(project(outline, view), boxOf(sheet));
  return cut.length ? `${write(cut)}Z` : '';
}
