// The published types describe version 2, which renamed these.
declare module 'lineclip' {
  type Point = [x: number, y: number];
  type Box = [left: number, top: number, right: number, bottom: number];
  export function polyline(points: Point[], box: Box): Point[][];
  export function polygon(points: Point[], box: Box): Point[];
}
